import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import { Card } from '../common/Card';
import { Face } from '../common/Face';
import { InfoRow } from '../common/InfoRow';
import { FavouriteStar } from './FavouriteStar';
import { WeekStrip } from './WeekStrip';

export const ColleagueCard = memo(function ColleagueCard({ person, today }) {
  const navigation = useNavigation();
  const { nameOf, headline } = useWhereabouts();
  return (
    <View>
      <Card
        onPress={() =>
          navigation.navigate('Colleague', { id: person.id, date: person.days[0].date })
        }
      >
        <InfoRow
          leading={<Face person={person} />}
          title={nameOf(person)}
          caption={headline(person, today)}
          trailing={<View style={styles.roomForStar} />}
        />
        {person.days.length > 1 && <WeekStrip lettered days={person.days} today={today} />}
      </Card>
      {/* Laid over the card, since one button may not hold another. */}
      <View style={styles.star}>
        <FavouriteStar person={person} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  roomForStar: { width: 20 },
  star: { position: 'absolute', top: 13, right: 6 },
});
