import { Callout } from '../common/Callout';
import { Stack } from '../common/Layout';
import { WaitlistOffer } from './WaitlistOffer';

const ALL_TAKEN = 'Nothing is free for all of that time. Try other hours or another day.';
const FREE_ELSEWHERE =
  'These are all taken, but other desks are free. Try another floor or fewer filters.';

/** Offers the waitlist when a search found no desk free at the site, and none of them is theirs. */
export function SoldOutOffer({ results, wanted }) {
  if (!results?.soldOut || results.items.some(({ ownBookingId }) => ownBookingId)) return null;
  return <WaitlistOffer siteId={wanted.siteId} range={wanted} />;
}

export const AllTaken = ({ results, wanted }) => (
  <Stack gap={10}>
    <Callout tone="warning" message={results.soldOut === false ? FREE_ELSEWHERE : ALL_TAKEN} />
    {wanted && <SoldOutOffer results={results} wanted={wanted} />}
  </Stack>
);
