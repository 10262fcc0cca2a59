import { dotted, shortDate } from '@hereabouts/domain/wording';
import { useState } from 'react';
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
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { SoldOutOffer } from '../../component/waitlist/AllTaken';
import { useSpaceFilter } from '../../hooks/useSpaceFilter';
import { useSpaceSearch } from '../../hooks/useSpaces';
import { bookingDraft } from '../../utils/bookingDraft';

// On a shorter screen the map needs the height that the days and the filters would take.
const TALL_SCREEN = 720;

export default function BookScreen({ navigation, route }) {
  const { filter, search, choose, setType, site, today, refusal, isPending } = useSpaceFilter(
    route.params?.date,
  );
  const [filtering, setFiltering] = useState(false);
  const [wantsMap, setWantsMap] = useState(false);
  const query = useSpaceSearch(search, { enabled: !refusal && !isPending });
  const { height, fontScale } = useWindowDimensions();
  const tall = height / fontScale >= TALL_SCREEN;
  const onMap = wantsMap && !refusal && site.floors.length > 0;

  const mapAlone = onMap && !tall;
  const openFilters = () => setFiltering(true);
  const pick = (space) => navigation.navigate('ConfirmBooking', bookingDraft(space, search));
  const days = (
    <DateStrip
      today={today}
      value={filter.date}
      onChange={(date) => navigation.setParams({ date })}
    />
  );
  const types = <TypeChoice value={filter.type} onChange={setType} />;
  const nothing = (
    <NoFreeSpaces
      refusal={refusal}
      site={site}
      type={filter.type}
      onType={setType}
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
        <>
          {' '}
          {!mapAlone && days}
          {!onMap && types}
          {!mapAlone && (
            <FilterSummary filter={filter} site={site} withType={onMap} onPress={openFilters} />
          )}
          {onMap && <SoldOutOffer results={query.data} wanted={search} />}
        </>
      }
    >
      {refusal && <ScrollBody>{nothing}</ScrollBody>}
      {!refusal && !onMap && (
        <SpaceResults
          search={query}
          wanted={search}
          header={<AlreadyOnDay date={filter.date} type={filter.type} />}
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
      {filtering && (
        <FilterSheet filter={filter} onApply={choose} onClose={() => setFiltering(false)}>
          {wantsMap && !tall && days}
          {wantsMap && types}
        </FilterSheet>
      )}
    </Screen>
  );
}
