import { dotted, shortDate } from '@hereabouts/domain/wording';
import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { AlreadyOnDay } from '../../component/booking/AlreadyOnDay';
import { DateStrip } from '../../component/booking/DateStrip';
import { FilterSheet } from '../../component/booking/FilterSheet';
import { FilterSummary } from '../../component/booking/FilterSummary';
import { NoFreeSpaces } from '../../component/booking/NoFreeSpaces';
import { SpaceMap } from '../../component/booking/SpaceMap';
import { SpaceResults } from '../../component/booking/SpaceResults';
import { TypeChoice } from '../../component/booking/TypeChoice';
import { IconButton } from '../../component/common/Button';
import { Deferred } from '../../component/common/Deferred';
import { Screen } from '../../component/common/Screen';
import { SoldOutOffer } from '../../component/waitlist/AllTaken';
import { useDateParam } from '../../hooks/useDateParam';
import { useSpaceFilter } from '../../hooks/useSpaceFilter';
import { useSpaceSearch } from '../../hooks/useSpaces';
import { isLargeText } from '../../styles/largeText';
import { bookingDraft } from '../../utils/bookingDraft';

// On a shorter screen the choices scroll away with the list, and the map leaves them to Filters.
const TALL_SCREEN = 720;
const NOT_SEARCHED = { data: { items: [], suggestions: [] } };

export default function BookScreen({ navigation, route }) {
  const [askedDate, showDay] = useDateParam({ navigation, route });
  const { filter, search, choose, setType, site, today, refusal, isPending } =
    useSpaceFilter(askedDate);
  const [filtering, setFiltering] = useState(false);
  const [wantsMap, setWantsMap] = useState(false);
  const query = useSpaceSearch(search, { enabled: !refusal && !isPending });
  const { height, fontScale } = useWindowDimensions();
  const tall = height / fontScale >= TALL_SCREEN;
  // The results fade at the tap. The choices above them change with the next frame.
  const onMap = useDeferredValue(wantsMap) && !refusal && site.floors.length > 0;
  const mapAlone = onMap && !tall;
  // The list makes this offer too, and in large text it would leave the map no room.
  const offersWaitlist = onMap && !isLargeText({ fontScale });

  const openFilters = () => setFiltering(true);
  const pick = (space) => navigation.navigate('ConfirmBooking', bookingDraft(space, search));
  const days = <DateStrip today={today} value={filter.date} onChange={showDay} />;
  const types = <TypeChoice value={filter.type} onChange={setType} />;
  const choices = (
    <>
      {days}
      {!onMap && types}
      <FilterSummary filter={filter} site={site} withType={onMap} onPress={openFilters} />
    </>
  );
  const nothing = (
    <NoFreeSpaces
      refusal={refusal}
      site={site}
      type={filter.type}
      onType={setType}
      onToday={() => showDay(today)}
      onFilters={openFilters}
    />
  );

  return (
    <Screen
      eyebrow={dotted(
        shortDate(filter.date),
        !refusal && query.data && `${query.data.freeCount} free`,
      )}
      title="Book a space"
      actions={
        <>
          {mapAlone ? (
            <IconButton label="Filters" icon="options-outline" onPress={openFilters} />
          ) : (
            <IconButton
              label="My bookings"
              icon="bookmark-outline"
              onPress={() => navigation.navigate('Bookings')}
            />
          )}
          <IconButton
            label={wantsMap ? 'Show list' : 'Show map'}
            icon={wantsMap ? 'list-outline' : 'map-outline'}
            disabled={Boolean(refusal) || site.floors.length === 0}
            onPress={() => setWantsMap(!wantsMap)}
          />
        </>
      }
      controls={
        (tall || offersWaitlist) && (
          <>
            {tall && choices}
            {offersWaitlist && <SoldOutOffer results={query.data} wanted={search} />}
          </>
        )
      }
    >
      <Deferred subject={JSON.stringify([wantsMap, filter])}>
        {!onMap && (
          <SpaceResults
            search={refusal ? NOT_SEARCHED : query}
            wanted={search}
            header={
              <>
                {!tall && choices}
                <AlreadyOnDay date={filter.date} type={filter.type} />
              </>
            }
            onPick={pick}
            empty={nothing}
          />
        )}
        {onMap && (
          <SpaceMap
            floors={site.floors}
            search={search}
            query={query}
            onFloor={(floorId) => choose({ ...filter, floorId })}
            onPick={pick}
          />
        )}
      </Deferred>
      {filtering && (
        <FilterSheet filter={filter} onApply={choose} onClose={() => setFiltering(false)}>
          {wantsMap && !tall && days}
          {wantsMap && types}
        </FilterSheet>
      )}
    </Screen>
  );
}
