import { weekOf } from '@hereabouts/domain/time';
import { counted, dateSpan, dotted, spaceTitle, timeSpan } from '@hereabouts/domain/wording';
import { OtherDayRow } from '../../component/booking/OtherDayRow';
import { Button } from '../../component/common/Button';
import { Callout } from '../../component/common/Callout';
import { Hero } from '../../component/common/Hero';
import { HeroHeading } from '../../component/common/HeroHeading';
import { MenuCard } from '../../component/common/MenuCard';
import { Loaded, Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { TitledSection } from '../../component/common/TitledSection';
import { SPACE_TYPE } from '../../constants/booking';
import { useBooking } from '../../hooks/useBookings';
import { useDayChoice, useOtherDays } from '../../hooks/useOtherDays';

function Weeks({ booking, days, choice, atLimit }) {
  const { space, site, attendeeIds } = booking;
  if (days.length === 0) {
    return (
      <Placeholder
        icon="calendar-outline"
        title="No other days are open"
        message={`${site.name} can't be booked further ahead yet. Look again tomorrow.`}
      />
    );
  }
  const mondayOf = ({ date }) => weekOf(date).from;
  return (
    <>
      <Hero>
        <HeroHeading
          eyebrow={site.name}
          title={spaceTitle(space)}
          caption={dotted(
            timeSpan(days[0], site.timezone),
            attendeeIds.length > 0 && `with ${counted(attendeeIds.length, 'other')}`,
          )}
          icon={SPACE_TYPE[space.type].icon}
        />
      </Hero>
      {[...new Set(days.map(mondayOf))].map((monday) => (
        <TitledSection key={monday} title={dateSpan(monday, weekOf(monday).to)}>
          <MenuCard>
            {days
              .filter((day) => mondayOf(day) === monday)
              .map((day) => (
                <OtherDayRow
                  key={day.date}
                  day={day}
                  booking={booking}
                  chosen={choice.isChosen(day)}
                  disabled={choice.isPending || (atLimit && !choice.isChosen(day))}
                  onToggle={() => choice.toggle(day)}
                />
              ))}
          </MenuCard>
        </TitledSection>
      ))}
    </>
  );
}

export default function OtherDaysScreen({ navigation, route }) {
  const original = useBooking(route.params.id);
  const offers = useOtherDays(route.params.id);
  const choice = useDayChoice(offers.data?.items ?? [], () => navigation.popTo('Bookings'));
  const atLimit = choice.count >= offers.data?.allowance;

  const footer = (
    <>
      <Callout message={choice.error?.message} />
      <Callout
        tone="warning"
        message={atLimit && "That's as many bookings as you can hold at a time."}
      />
      <Button
        label={choice.count > 0 ? `Book ${counted(choice.count, 'day')}` : 'Choose days'}
        needsConnection
        disabled={choice.count === 0}
        busy={choice.isPending}
        onPress={choice.book}
      />
    </>
  );

  return (
    <Screen back title="Book other days" footer={offers.data?.items.length > 0 && footer}>
      <ScrollBody>
        <Loaded query={original}>
          {(booking) => (
            <Loaded query={offers}>
              {({ items }) => (
                <Weeks booking={booking} days={items} choice={choice} atLimit={atLimit} />
              )}
            </Loaded>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
