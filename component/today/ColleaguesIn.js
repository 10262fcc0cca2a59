import { dotted, firstName } from '@hereabouts/domain/wording';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Stack } from '../common/Layout';
import { Section } from '../common/Section';

function Face({ colleague, ownSiteId }) {
  const site = useSite(colleague.siteId);
  const elsewhere = ownSiteId && ownSiteId !== colleague.siteId;
  const where = (!elsewhere && colleague.zone) || site?.name;
  return (
    <Stack
      gap={1}
      align="center"
      accessible
      role="img"
      aria-label={dotted(colleague.name, where)}
      style={styles.face}
    >
      <Avatar person={colleague} size={54} />
      <AppText variant="label" numberOfLines={1}>
        {firstName(colleague.name)}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {where}
      </AppText>
    </Stack>
  );
}

export function ColleaguesIn({ today }) {
  if (today.colleagueCount === 0) return null;
  return (
    <Section title="In today">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {today.colleagues.map((colleague) => (
          <Face key={colleague.id} colleague={colleague} ownSiteId={today.plan.siteId} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({ face: { width: 72, paddingHorizontal: 2 } });
