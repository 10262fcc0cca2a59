import { View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Spinner } from '../common/Icon';
import { InfoRow } from '../common/InfoRow';
import { PlaceOffer } from '../waitlist/WaitlistOffer';
import { DeskOffer } from './DeskOffer';

const REFUSALS = {
  wrong_space: { title: 'Not the one you booked', icon: 'swap-horizontal', tone: 'warning' },
  too_early: { title: 'Too early', icon: 'time-outline', tone: 'warning' },
  too_late: { title: 'Too late', icon: 'hourglass-outline', tone: 'danger', canBook: true },
  not_booked: {
    title: 'No booking here',
    icon: 'bookmark-outline',
    tone: 'warning',
    canBook: true,
  },
  just_taken: {
    title: 'No longer free',
    icon: 'close-circle-outline',
    tone: 'danger',
    canBook: true,
  },
  unknown_code: { title: 'Code not recognised', icon: 'help-circle-outline', tone: 'danger' },
};
const FAILURE = { title: "Couldn't check you in", icon: 'alert-circle-outline', tone: 'danger' };

/** What to scan, or why the last scan did not check in. */
export function ScanOutcome({ scan: { error, isPending, retry, takeOffer }, wanted, onBook }) {
  const plan = useToday().data?.plan;
  if (!error) {
    return (
      <Card>
        <InfoRow
          icon="qr-code-outline"
          title={isPending ? 'Checking you in' : 'Point at the label'}
          caption={`Look for the QR code on ${wanted ?? 'your desk or room'}.`}
          trailing={isPending && <Spinner />}
        />
      </Card>
    );
  }
  if (error.offer) return <DeskOffer refusal={error} busy={isPending} onAccept={takeOffer} />;
  const { canBook, ...look } = REFUSALS[error.code] ?? FAILURE;
  const isFull = plan && error.obstacle?.code === 'site_full';
  const mayWorkNextTime = !error.status || error.status >= 500;
  return (
    <Card edge={look.tone}>
      <View accessible role="alert" aria-live="assertive">
        <InfoRow
          {...look}
          caption={[error.message, error.obstacle?.message].filter(Boolean).join(' ')}
        />
      </View>
      {isFull && <PlaceOffer plan={{ ...plan, siteId: error.obstacle.siteId }} />}
      {canBook && !isFull && <Button label="Find a space" kind="soft" compact onPress={onBook} />}
      {mayWorkNextTime && (
        <Button
          label="Try again"
          kind="soft"
          icon="refresh"
          compact
          needsConnection
          onPress={retry}
        />
      )}
    </Card>
  );
}
