import { workingHours } from '@hereabouts/domain/timeOffRules';
import { hoursSpan } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { lookOfPlan } from '../../constants/planStatus';
import { timeOffLine } from '../../constants/timeOff';
import { useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Hero } from '../common/Hero';
import { HeroHeading } from '../common/HeroHeading';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

// On a narrower phone their icons would put the two buttons on a line each.
const FITS_ICONS = 360;

function wordsFor(plan, site) {
  const notes = [...plan.timeOff.map(timeOffLine), ...(plan.waiting ? ['Waiting to send'] : [])];
  const caption = [hoursSpan(workingHours(plan)), ...notes].join('\n');
  if (!plan.confirmed) return { eyebrow: 'No plan yet', title: 'Remote, unconfirmed', caption };
  return {
    office: { eyebrow: 'In the office', title: site?.name, caption },
    remote: { eyebrow: 'Today', title: 'Working remotely', caption },
    off: { eyebrow: 'Today', title: 'Day off', caption: notes.join('\n') || 'Enjoy the break' },
  }[plan.status];
}

const QuietLink = ({ label, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.quietLink}>
    <AppText variant="label" color="onHeroSoft">
      {label}
    </AppText>
    <Icon name="chevron-forward" size={14} color="onHeroSoft" />
  </Touchable>
);

export function StatusHero({ plan, onEdit }) {
  const navigation = useNavigation();
  const site = useSite(plan.siteId);
  const words = wordsFor(plan, site);
  const withIcons = useWindowDimensions().width >= FITS_ICONS;
  const openPass = () => navigation.navigate('Pass');
  const openScan = () => navigation.navigate('Scan');

  if (plan.status === 'office') {
    return (
      <Hero>
        <Touchable
          label={`Change today: ${words.eyebrow}, ${words.title}, ${words.caption}`}
          onPress={onEdit}
        >
          <HeroHeading {...words} icon="create-outline" />
        </Touchable>
        <Row wrap gap={10}>
          <Button
            label="Entry pass"
            kind="onHero"
            icon={withIcons && 'qr-code'}
            fill
            onPress={openPass}
          />
          <Button
            label="Scan desk"
            kind="glass"
            icon={withIcons && 'scan'}
            needsConnection
            fill
            onPress={openScan}
          />
        </Row>
      </Hero>
    );
  }
  return (
    <Hero>
      <HeroHeading {...words} icon={lookOfPlan(plan).icon} />
      <Row wrap gap={10} justify="center">
        <Button
          label={plan.confirmed ? 'Change today' : 'Plan today'}
          kind={plan.confirmed ? 'glass' : 'onHero'}
          icon="create-outline"
          fill
          onPress={onEdit}
        />
        <Row wrap gap={0} justify="space-evenly" style={!plan.confirmed && styles.ownLine}>
          <QuietLink label="Entry pass" onPress={openPass} />
          {!plan.confirmed && <QuietLink label="Scan desk" onPress={openScan} />}
        </Row>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create((theme) => ({
  ownLine: { width: '100%', marginTop: -4, marginBottom: -12 },
  quietLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: theme.target,
    paddingLeft: 8,
  },
}));
