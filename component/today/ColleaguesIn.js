import { dotted, firstName } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

function Face({ colleague, ownSiteId, onPress }) {
  const site = useSite(colleague.siteId);
  const elsewhere = ownSiteId && ownSiteId !== colleague.siteId;
  const where = (!elsewhere && colleague.zone) || site?.name;
  return (
    <Touchable onPress={onPress} label={dotted(colleague.name, where)} style={styles.face}>
      <Avatar person={colleague} size={54} />
      <AppText variant="label" numberOfLines={1}>
        {firstName(colleague.name)}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {where}
      </AppText>
    </Touchable>
  );
}

export function ColleaguesIn({ today }) {
  const navigation = useNavigation();
  if (today.colleagueCount === 0) return null;
  return (
    <Section
      title="In today"
      link={{
        label: `All ${today.colleagueCount}`,
        spoken: `All ${today.colleagueCount} in today`,
        onPress: () => navigation.navigate('InToday'),
      }}
    >
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {today.colleagues.map((colleague) => (
          <Face
            key={colleague.id}
            colleague={colleague}
            ownSiteId={today.plan.siteId}
            onPress={() => navigation.navigate('Colleague', { id: colleague.id })}
          />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  face: { width: 72, gap: 1, alignItems: 'center', paddingHorizontal: 2 },
});
