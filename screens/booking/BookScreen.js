import { dotted, shortDate } from '@hereabouts/domain/wording';
import { useState } from 'react';
import { DateStrip } from '../../component/booking/DateStrip';
import { FilterSheet } from '../../component/booking/FilterSheet';
import { FilterSummary } from '../../component/booking/FilterSummary';
import { SpaceResults } from '../../component/booking/SpaceResults';
import { IconButton } from '../../component/common/Button';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { useSpaceFilter } from '../../hooks/useSpaceFilter';
import { useSpaceSearch } from '../../hooks/useSpaces';
import { bookingDraft } from '../../utils/bookingDraft';

export default function BookScreen({ navigation, route }) {
  const { filter, choose, site, today, range, refusal, isPending } = useSpaceFilter(
    route.params?.date,
  );
  const [filtering, setFiltering] = useState(false);
  const { siteId, floorId, features } = filter;
  const search = useSpaceSearch(
    { ...range, type: 'desk', siteId, floorId, features },
    { enabled: !refusal && !isPending },
  );

  return (
    <Screen
      eyebrow={dotted(
        shortDate(filter.date),
        !refusal && search.data && `${search.data.freeCount} free`,
      )}
      title="Book a space"
      actions={
        <IconButton
          label="My bookings"
          icon="bookmark-outline"
          onPress={() => navigation.navigate('Bookings')}
        />
      }
      controls={
        <>
          <DateStrip
            today={today}
            value={filter.date}
            onChange={(date) => navigation.setParams({ date })}
          />
          <FilterSummary filter={filter} site={site} onPress={() => setFiltering(true)} />
        </>
      }
    >
      {refusal ? (
        <Placeholder
          icon="calendar-outline"
          tone="warning"
          title="Too far ahead"
          message={refusal.message}
        />
      ) : (
        <SpaceResults
          search={search}
          onPick={(space) => navigation.navigate('ConfirmBooking', bookingDraft(space, range))}
          empty={
            <Placeholder
              icon="search"
              title="Nothing matches"
              message="Try another floor or fewer features."
              action={{ label: 'Change filters', onPress: () => setFiltering(true) }}
            />
          }
        />
      )}
      {filtering && (
        <FilterSheet filter={filter} onApply={choose} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
