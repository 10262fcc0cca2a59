import { hoursToBook } from '@hereabouts/domain/planRules';
import { rangeOn } from '@hereabouts/domain/time';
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

export function DeskPrompt({ plan, onClose }) {
  const navigation = useNavigation();
  const site = useSite(plan.siteId);
  const range = rangeOn(plan.date, hoursToBook(plan, site, useNow()), site.timezone);
  const search = useSpaceSearch({ ...range, type: 'desk', siteId: site.id, limit: 1 });

  function leaveFor(screen, params) {
    onClose();
    navigation.navigate(screen, params, { pop: true });
  }

  return (
    <>
      <AppText color="textSoft">Desks at {site.name} need a booking.</AppText>
      <Loaded query={search}>
        {({ suggestions: [best] }) =>
          best ? (
            <SpaceCard
              space={best}
              onPress={() => leaveFor('ConfirmBooking', bookingDraft(best, range))}
            />
          ) : (
            <Callout tone="warning" message="No desk is free for all of those hours." />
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
