import { isActive } from '@hereabouts/domain/bookingRules';
import { withEdits } from '@hereabouts/domain/planQueue';
import { personalToday } from '@hereabouts/domain/planRules';
import { addDays } from '@hereabouts/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchToday } from '../api/dayPlansApi';
import { useQueuedEdits } from '../context/PlanQueueContext';
import { withData } from '../services/queryClient';
import { useAccount } from './useAccount';
import { useBookingList } from './useBookings';
import { useWeekPlans } from './useDayPlans';
import { useNow } from './useNow';

const CACHED = { enabled: false };

const useTodayReply = (options) =>
  useQuery({ queryKey: ['today'], queryFn: fetchToday, ...options });

/** The person's date and its plan, from whatever is cached. Home's last reply may be days old. */
function useKnownDay() {
  const now = useNow();
  const edits = useQueuedEdits();
  const account = useAccount();
  const replied = useTodayReply(CACHED).data?.plan;
  // Every zone's date is within a day of UTC's.
  const weekOfYesterday = useWeekPlans(addDays(now, -1), CACHED).data?.items;
  const weekOfTomorrow = useWeekPlans(addDays(now, 1), CACHED).data?.items;
  return useMemo(() => {
    const known = [weekOfYesterday, weekOfTomorrow, replied && withEdits(replied, edits)]
      .flat()
      .filter(Boolean);
    const byDate = new Map(known.map((plan) => [plan.date, plan]));
    const date = personalToday({ ...account, plans: [...byDate.values()] }, now);
    return { date, plan: byDate.get(date), now };
  }, [weekOfYesterday, weekOfTomorrow, replied, edits, account, now]);
}

/** The person's own date, by the server's clock and never by the phone's zone. */
export const useTodayDate = () => useKnownDay().date;

function rebuild({ date, plan, now }, upcoming) {
  const active = upcoming.filter((booking) => isActive(booking, now));
  return {
    date,
    plan,
    bookings: active.filter((booking) => booking.date <= date),
    nextBooking: active.find((booking) => booking.date > date) ?? null,
    suggestions: [],
    colleagues: [],
    colleagueCount: 0,
  };
}

/** All that Home shows. Once the last reply is for a past day, today is rebuilt from the cache. */
export function useToday(options) {
  const query = useTodayReply(options);
  const day = useKnownDay();
  const edits = useQueuedEdits();
  const upcoming = useBookingList('upcoming').data?.items ?? [];
  const reply = query.data;
  if (!reply) return query;
  if (reply.date < day.date) return withData(query, day.plan && rebuild(day, upcoming));
  return withData(query, { ...reply, plan: withEdits(reply.plan, edits) });
}
