import { counted } from '@hereabouts/domain/wording';
import { AppText } from '../common/AppText';
import { InfoRow } from '../common/InfoRow';
import { Row, Stack } from '../common/Layout';
import { MenuCard } from '../common/MenuCard';

const factsOf = ({ capacity, requiresBooking, entryMode, policy }) => ({
  Capacity: counted(capacity, 'person', 'people'),
  'Booking window':
    policy.maxDaysAhead > 0 ? `${counted(policy.maxDaysAhead, 'day')} ahead` : 'Same day only',
  'Check-in grace period': counted(policy.checkInGraceMin, 'minute'),
  'Longest booking': counted(policy.maxHours, 'hour'),
  'Bookings per person': `${policy.maxActiveBookingsPerUser} at once`,
  'Desk booking': requiresBooking ? 'Needed' : 'Optional',
  'Entry pass': entryMode === 'qr' ? 'QR code' : 'Not used',
});

export function SitePolicyCard({ site }) {
  return (
    // With nothing to press, a keyboard could not otherwise scroll from one site to the next.
    <Stack role="group" aria-label={site.name} tabIndex={0}>
      <MenuCard>
        <InfoRow
          icon="business-outline"
          title={site.name}
          caption={`${site.timezone.split('/').at(-1).replaceAll('_', ' ')} time`}
        />
        {Object.entries(factsOf(site)).map(([name, value]) => (
          <Row key={name} wrap gap={6} justify="space-between" accessible>
            <AppText color="textSoft">{name}</AppText>
            <AppText variant="control">{value}</AppText>
          </Row>
        ))}
      </MenuCard>
    </Stack>
  );
}
