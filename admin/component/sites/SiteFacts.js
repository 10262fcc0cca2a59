import { counted } from '@hereabouts/domain/wording';
import { AppText } from '../../../component/common/AppText';
import { Card } from '../../../component/common/Card';
import { Row } from '../../../component/common/Layout';
import { TitledSection } from '../../../component/common/TitledSection';
import { Hint } from '../common/Hint';
import { zoneName } from '../common/TimezoneLookup';
import { ENTRY_WORDS } from './SiteDialog';

function Facts({ title, facts, children }) {
  return (
    <TitledSection title={title}>
      <Card>
        {Object.entries(facts).map(([label, value]) => (
          <Row key={label} wrap gap={4} justify="space-between">
            <AppText color="textSoft">{label}</AppText>
            <AppText variant="control">{value}</AppText>
          </Row>
        ))}
        {children}
      </Card>
    </TitledSection>
  );
}

export function SiteFacts({ site, site: { policy } }) {
  return (
    <>
      <Facts
        title="Details"
        facts={{
          'Time zone': zoneName(site.timezone),
          Capacity: `${counted(site.capacity, 'person', 'people')} a day`,
          'Auto check-in':
            site.lat === null
              ? 'Needs a location'
              : `Within ${site.geofenceRadiusM} m of ${site.lat.toFixed(4)}, ${site.lng?.toFixed(4)}`,
          Entry: ENTRY_WORDS[site.entryMode],
        }}
      >
        {site.gateInstructions && <Hint>{site.gateInstructions}</Hint>}
      </Facts>
      <Facts
        title="Booking policy"
        facts={{
          'Desk booking': site.requiresBooking ? 'Needed' : 'Optional',
          'Book ahead': counted(policy.maxDaysAhead, 'day'),
          'Longest booking': counted(policy.maxHours, 'hour'),
          'Check-in grace': counted(policy.checkInGraceMin, 'minute'),
          'Bookings per person': policy.maxActiveBookingsPerUser,
        }}
      />
    </>
  );
}
