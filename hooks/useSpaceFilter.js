import { windowRefusal } from '@hereabouts/domain/bookingRules';
import { hoursAreOver, hoursToBook, likelySite } from '@hereabouts/domain/planRules';
import { addDays, rangeOn } from '@hereabouts/domain/time';
import { useState } from 'react';
import { useAccount } from './useAccount';
import { usePlanOn } from './useDayPlans';
import { useNow } from './useNow';
import { useTodayDate } from './useToday';

/** Book's filter. Whatever the person has not chosen follows their plan for the day. */
export function useSpaceFilter(askedDate) {
  const account = useAccount();
  const now = useNow();
  const today = useTodayDate();
  const [chosen, setChosen] = useState({});
  const siteFor = (plan) =>
    account.sites.find(({ id }) => id === chosen.siteId) ??
    likelySite(account.sites, { ...account, plan });

  const { plan: todaysPlan } = usePlanOn(today);
  const firstDate = hoursAreOver(todaysPlan, siteFor(todaysPlan).timezone, now)
    ? addDays(today, 1)
    : today;
  const date = askedDate >= today ? askedDate : firstDate;
  const { plan, isPending } = usePlanOn(date);
  const site = siteFor(plan);
  const filter = {
    floorId: null,
    features: [],
    ...hoursToBook(plan, site, now),
    ...chosen,
    date,
    siteId: site.id,
  };

  function choose({ start, end, siteId, floorId, features }) {
    setChosen({
      ...chosen,
      features,
      ...((start !== filter.start || end !== filter.end) && { start, end }),
      ...((siteId !== filter.siteId || floorId !== filter.floorId) && { siteId, floorId }),
    });
  }

  return {
    filter,
    choose,
    site,
    today,
    range: rangeOn(date, filter, site.timezone),
    refusal: windowRefusal(date, site, now),
    isPending,
  };
}
