import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWhereabouts } from '../../hooks/useWhereabouts';
import { Card } from '../common/Card';
import { Face } from '../common/Face';
import { InfoRow } from '../common/InfoRow';
import { PlainView } from '../common/PlainView';
import { FavouriteStar } from './FavouriteStar';
import { WeekStrip } from './WeekStrip';

const ROOM_FOR_STAR = <PlainView style={{ width: 20 }} />;
const STAR_CORNER = { position: 'absolute', top: 13, right: 6 };

export const ColleagueCard = memo(function ColleagueCard({ person, today }) {
  const navigation = useNavigation();
  const { nameOf, headline } = useWhereabouts();
  return (
    <PlainView>
      <Card
        onPress={() =>
          navigation.navigate('Colleague', { id: person.id, date: person.days[0].date })
        }
      >
        <InfoRow
          leading={<Face person={person} />}
          title={nameOf(person)}
          caption={headline(person, today)}
          trailing={ROOM_FOR_STAR}
        />
        {person.days.length > 1 && <WeekStrip lettered days={person.days} today={today} />}
      </Card>
      {/* Laid over the card, since one button may not hold another. */}
      <PlainView style={STAR_CORNER}>
        <FavouriteStar person={person} />
      </PlainView>
    </PlainView>
  );
});
