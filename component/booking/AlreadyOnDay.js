import { dayOff, isOnLeave } from '@hereabouts/domain/planRules';
import { spaceTitle, timeSpan } from '@hereabouts/domain/wording';
import { useBookingList } from '../../hooks/useBookings';
import { usePlanOn } from '../../hooks/useDayPlans';
import { Callout } from '../common/Callout';
import { ViewBookingButton } from './ViewBookingButton';

/** What to know before picking a space: time off that day, or a space of that type already held. */
export function AlreadyOnDay({ date, type }) {
  const { plan } = usePlanOn(date);
  const upcoming = useBookingList('upcoming').data?.items ?? [];
  if (isOnLeave(plan))
    return <Callout tone="warning" icon="sunny" message={dayOff(date).message} />;
  return upcoming
    .filter((booking) => booking.date === date && booking.space.type === type)
    .map(({ id, space, site, ...range }) => (
      <Callout
        key={id}
        tone="action"
        icon="bookmark"
        message={`You have ${spaceTitle(space)}, ${timeSpan(range, site.timezone)}.`}
        action={<ViewBookingButton id={id} space={space} kind="link" />}
      />
    ));
}
