import { phaseOf } from '@hereabouts/domain/bookingStates';
import { timeIn } from '@hereabouts/domain/time';
import { dotted, spaceTitle, timeSpan } from '@hereabouts/domain/wording';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Face } from '../common/Face';
import { InfoRow } from '../common/InfoRow';
import { OversightActions } from './OversightActions';

export function DueBookingCard({ booking }) {
  const { owner, space, site } = booking;
  const due = phaseOf(booking, useNow()) === 'due';
  const tone = due ? 'warning' : 'danger';
  return (
    <Card edge={tone}>
      <InfoRow
        leading={<Face person={owner} />}
        title={owner.name}
        caption={`${dotted(spaceTitle(space), timeSpan(booking, site.timezone))}\n${dotted(site.name, space.floorName)}`}
      />
      <AppText variant="label" color={tone}>
        {`Check-in ${due ? 'closes' : 'closed'} at ${timeIn(booking.checkInClosesAt, site.timezone)}`}
      </AppText>
      <OversightActions booking={booking} actions={['check-in', 'release']} />
    </Card>
  );
}
