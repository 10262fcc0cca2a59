import { windowRefusal } from '@hereabouts/domain/bookingRules';
import { hoursAreOver } from '@hereabouts/domain/planRules';
import { useAccount } from './useAccount';
import { useBookingList } from './useBookings';
import { useNow } from './useNow';

/** For any of the person's plans: the desk that they hold, and whether they should book one. */
export function useDeskNeed() {
  const { sites } = useAccount();
  const now = useNow();
  const upcoming = useBookingList('upcoming').data?.items;

  const deskFor = (plan) =>
    upcoming?.find(
      ({ date, siteId, space }) =>
        date === plan.date && siteId === plan.siteId && space.type === 'desk',
    )?.space;

  function needsDesk(plan) {
    const site = sites.find(({ id }) => id === plan.siteId);
    if (!upcoming || !site?.requiresBooking || deskFor(plan)) return false;
    return !hoursAreOver(plan, site.timezone, now) && !windowRefusal(plan.date, site, now);
  }

  return { deskFor, needsDesk };
}
