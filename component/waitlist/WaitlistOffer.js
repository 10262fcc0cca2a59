import { rangeToBook } from '@hereabouts/domain/planRules';
import { dateIn } from '@hereabouts/domain/time';
import { useSite } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useJoinWaitlist, useWaiting } from '../../hooks/useWaitlist';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Stack } from '../common/Layout';
import { WaitingCard } from './WaitingCard';

/** The way on from "Site full" (`forPlace`) or from no free desk. Once taken, it shows their turn. */
export function WaitlistOffer({ siteId, range: { startAt, endAt }, forPlace }) {
  const site = useSite(siteId);
  const join = useJoinWaitlist();
  const waiting = useWaiting();
  const now = useNow();
  if (!site || new Date(endAt) <= now) return null;
  const date = dateIn(startAt, site.timezone);
  const entry = waiting.find((each) => each.siteId === siteId && each.date === date);
  if (entry) return <WaitingCard entry={entry} />;

  return (
    <Stack gap={6}>
      <Callout message={join.error?.message} />
      <Button
        label="Join the waitlist"
        icon="hourglass-outline"
        kind="soft"
        needsConnection
        busy={join.isPending}
        onPress={() =>
          join.mutate({ siteId, startAt, endAt, wantsDesk: forPlace ? undefined : true })
        }
      />
      <AppText variant="caption" color="textMuted" centred>
        {`We'll tell you as soon as a ${forPlace ? 'place' : 'desk'} is yours.`}
      </AppText>
    </Stack>
  );
}

/** For an office day that a full site refused. `plan` has the `date`, `siteId` and hours asked for. */
export function PlaceOffer({ plan }) {
  const site = useSite(plan.siteId);
  const now = useNow();
  return site && <WaitlistOffer forPlace siteId={site.id} range={rangeToBook(plan, site, now)} />;
}
