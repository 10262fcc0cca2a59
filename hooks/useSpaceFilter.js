import { isBlock, windowRefusal } from '@hereabouts/domain/bookingRules';
import { closedRefusal } from '@hereabouts/domain/closures';
import { hoursAreOver, likelySite } from '@hereabouts/domain/planRules';
import { hoursToOffer } from '@hereabouts/domain/suggestions';
import { blockRoleRefusal } from '@hereabouts/domain/teamBlocks';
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
  const [type, setType] = useState('desk');
  const [place, setPlace] = useState({});
  // Hours, features and size are kept for each kind: a desk for the day, a room for an hour.
  const [needs, setNeeds] = useState({});
  const siteFor = (plan) =>
    account.sites.find(({ id }) => id === place.siteId) ??
    likelySite(account.sites, { ...account, plan });

  const { plan: todaysPlan } = usePlanOn(today);
  const firstDate = hoursAreOver(todaysPlan, siteFor(todaysPlan).timezone, now)
    ? addDays(today, 1)
    : today;
  const date = askedDate >= today ? askedDate : firstDate;
  const { plan, isPending } = usePlanOn(date);
  const site = siteFor(plan);
  const onOffer = (feature) => site.featuresByType[type]?.includes(feature);
  const filter = {
    capacity: 1,
    ...hoursToOffer(type, plan, site, now),
    ...needs[type],
    features: needs[type]?.features.filter(onOffer) ?? [],
    type,
    date,
    siteId: site.id,
    floorId: place.floorId ?? null,
  };

  function choose({ start, end, siteId, floorId, features, capacity }) {
    const hours = (start !== filter.start || end !== filter.end) && { start, end };
    setNeeds({ ...needs, [type]: { ...needs[type], ...hours, features, capacity } });
    if (siteId !== filter.siteId || floorId !== filter.floorId) setPlace({ siteId, floorId });
  }

  const { siteId, floorId, features, capacity } = filter;
  return {
    filter,
    search: {
      ...rangeOn(date, filter, site.timezone),
      type,
      siteId,
      floorId,
      features,
      capacity: capacity > 1 ? capacity : undefined,
    },
    choose,
    setType,
    site,
    today,
    refusal:
      (isBlock(filter) && blockRoleRefusal(account.user)) ||
      closedRefusal(site, date) ||
      windowRefusal(date, site, now),
    isPending,
  };
}
