import { rangeToBook } from '@hereabouts/domain/planRules';
import { useNavigation } from '@react-navigation/native';
import { useSite } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useSpaceSearch } from '../../hooks/useSpaces';
import { bookingDraft } from '../../utils/bookingDraft';
import { SpaceCard } from '../booking/SpaceCard';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Loaded } from '../common/Placeholder';
import { WaitlistOffer } from '../waitlist/WaitlistOffer';

export function DeskPrompt({ plan, onClose }) {
  const navigation = useNavigation();
  const site = useSite(plan.siteId);
  const range = rangeToBook(plan, site, useNow());
  const search = useSpaceSearch({ ...range, type: 'desk', siteId: site.id, limit: 1 });

  function leaveFor(screen, params) {
    onClose();
    navigation.navigate(screen, params, { pop: true });
  }

  return (
    <>
      <AppText color="textSoft">Desks at {site.name} need a booking.</AppText>
      <Loaded query={search}>
        {({ suggestions: [best], soldOut }) =>
          best ? (
            <SpaceCard
              space={best}
              onPress={() => leaveFor('ConfirmBooking', bookingDraft(best, range))}
            />
          ) : (
            <>
              <Callout tone="warning" message="No desk is free for all of those hours." />
              {soldOut && <WaitlistOffer siteId={site.id} range={range} />}
            </>
          )
        }
      </Loaded>
      <Button
        label="See all desks"
        kind="soft"
        onPress={() => leaveFor('Tabs', { screen: 'Book', params: { date: plan.date } })}
      />
      <Button label="Later" kind="quiet" onPress={onClose} />
    </>
  );
}
