import { likelySite } from '@hereabouts/domain/planRules';
import { firstName } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native-unistyles';
import { useAccount, useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Face } from '../common/Face';
import { Shorthand } from '../common/Shorthand';
import { SideScroll } from '../common/SideScroll';
import { TitledSection } from '../common/TitledSection';
import { Touchable } from '../common/Touchable';

function ColleagueIn({ colleague, ownSiteId, onPress }) {
  const site = useSite(colleague.siteId);
  const where = colleague.siteId === ownSiteId ? colleague.zone || 'On site' : site?.name;
  return (
    <Touchable onPress={onPress} style={styles.face}>
      <Face person={colleague} size={54} />
      <Shorthand spoken={colleague.name} style={styles.name}>
        <AppText variant="label" numberOfLines={1}>
          {firstName(colleague.name)}
        </AppText>
      </Shorthand>
      <AppText variant="caption" color="textMuted" centred numberOfLines={2}>
        {where}
      </AppText>
    </Touchable>
  );
}

export function ColleaguesIn({ today }) {
  const navigation = useNavigation();
  const account = useAccount();
  const ownSite = likelySite(account.sites, { ...account, plan: today.plan });
  if (today.colleagueCount === 0) return null;
  return (
    <TitledSection
      title="In today"
      link={{
        label: `All ${today.colleagueCount}`,
        spoken: `All ${today.colleagueCount} in today`,
        onPress: () => navigation.navigate('InToday'),
      }}
    >
      <SideScroll>
        {today.colleagues.map((colleague) => (
          <ColleagueIn
            key={colleague.id}
            colleague={colleague}
            ownSiteId={ownSite.id}
            onPress={() => navigation.navigate('Colleague', { id: colleague.id })}
          />
        ))}
      </SideScroll>
    </TitledSection>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  face: {
    minWidth: 68,
    maxWidth: 96 * runtime.fontScale,
    gap: 1,
    alignItems: 'center',
    paddingHorizontal: 5 * runtime.fontScale,
  },
  name: { maxWidth: '100%' },
}));
