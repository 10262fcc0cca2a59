import { relativeDate } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { bookingDraft } from '../../utils/bookingDraft';
import { SpaceCard } from '../booking/SpaceCard';
import { TitledSection } from '../common/TitledSection';
import { WaitlistOffer } from '../waitlist/WaitlistOffer';

const SHOWN = 2;

export function SuggestedDesks({ today: { date, suggestions, suggestedFor, soldOutSiteId } }) {
  const navigation = useNavigation();
  if (soldOutSiteId) {
    return (
      <TitledSection title={`No desk is free for ${relativeDate(suggestedFor.date, date)}`}>
        <WaitlistOffer siteId={soldOutSiteId} range={suggestedFor} />
      </TitledSection>
    );
  }
  if (suggestions.length === 0) return null;
  return (
    <TitledSection
      title={`Suggested for ${relativeDate(suggestedFor.date, date)}`}
      link={{
        label: 'More',
        spoken: 'More desks',
        onPress: () => navigation.navigate('Book', { date: suggestedFor.date }),
      }}
    >
      {suggestions.slice(0, SHOWN).map((space) => (
        <SpaceCard
          key={space.id}
          space={space}
          onPress={() => navigation.navigate('ConfirmBooking', bookingDraft(space, suggestedFor))}
        />
      ))}
    </TitledSection>
  );
}
