import { isBlock, takesAttendees } from '@hereabouts/domain/bookingRules';
import { EARLY_CHECK_IN_MIN } from '@hereabouts/domain/bookingStates';
import { counted } from '@hereabouts/domain/wording';
import { useSite } from '../../hooks/useAccount';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Layout';
import { TitledSection } from '../common/TitledSection';

const TITLE = 'Good to know';

function sharingNote(space) {
  if (isBlock(space)) {
    return 'Everyone gets a desk of their own and an office day, and checks in for themselves. The block counts as one booking.';
  }
  return `It holds ${counted(space.capacity, 'person', 'people')}, including the organiser. Anyone attending can check in for everyone.`;
}

const notesFor = (policy, space) => ({
  ...(takesAttendees(space) && { 'people-outline': sharingNote(space) }),
  'time-outline': `Check in from ${EARLY_CHECK_IN_MIN} minutes before the start until ${counted(policy.checkInGraceMin, 'minute')} after it, or the space is released.`,
  'calendar-outline': `Book up to ${counted(policy.maxDaysAhead, 'day')} ahead, for up to ${counted(policy.maxHours, 'hour')} at a time.`,
  'bookmark-outline': `You can hold ${counted(policy.maxActiveBookingsPerUser, 'booking')} at once.`,
});

export function PolicyNotes({ siteId, space }) {
  const site = useSite(siteId);
  if (!site) return null;
  return (
    // With nothing above it to press, a keyboard could not otherwise scroll down to it.
    <Stack role="group" aria-label={TITLE} tabIndex={0}>
      <TitledSection title={TITLE}>
        <Card>
          {Object.entries(notesFor(site.policy, space)).map(([icon, note]) => (
            <Row key={icon} gap={10} align="flex-start">
              <Icon name={icon} size={18} color="action" />
              <AppText color="textSoft">{note}</AppText>
            </Row>
          ))}
        </Card>
      </TitledSection>
    </Stack>
  );
}
