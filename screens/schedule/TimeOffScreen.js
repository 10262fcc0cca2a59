import { useState } from 'react';
import { Button } from '../../component/common/Button';
import { ListSwitch } from '../../component/common/ListSwitch';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ListBody } from '../../component/common/ScreenBody';
import { TimeOffCard } from '../../component/timeOff/TimeOffCard';
import { TimeOffSheet } from '../../component/timeOff/TimeOffSheet';
import { useTimeOffList } from '../../hooks/useTimeOff';
import { useTodayDate } from '../../hooks/useToday';
import { linkedDate } from '../../utils/linkedDate';

const LISTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past and cancelled' },
];

const EMPTY = {
  upcoming: {
    title: 'No time off planned',
    message: 'Add a vacation, a sick day or a half day, and your week follows.',
  },
  past: { title: 'No past time off', message: 'Time off moves here once it is over or cancelled.' },
};

/** A `date` opens the list that holds it, and with `add` the form for it. */
export default function TimeOffScreen({ route, navigation }) {
  const today = useTodayDate();
  const date = linkedDate(route) ?? today;
  const listHolding = (day) => (day < today ? 'past' : 'upcoming');
  const [when, setWhen] = useState(listHolding(date));
  const query = useTimeOffList(when);
  const closeForm = () => navigation.setParams({ add: undefined, date: undefined });

  function showSaved({ endDate }) {
    setWhen(listHolding(endDate));
    closeForm();
  }

  return (
    <Screen
      back
      title="Time off"
      controls={
        <ListSwitch label="Which time off" options={LISTS} value={when} onChange={setWhen} />
      }
      footer={
        <Button
          label="Add time off"
          icon="add"
          onPress={() => navigation.setParams({ add: true })}
        />
      }
    >
      <ListBody
        query={query}
        empty={<Placeholder icon="sunny-outline" tone="warning" {...EMPTY[when]} />}
        renderItem={(request) => (
          <TimeOffCard
            key={request.id}
            request={request}
            leadName={query.data.leadName}
            today={today}
          />
        )}
      />
      {Boolean(route.params?.add) && (
        <TimeOffSheet date={date} onSaved={showSaved} onClose={closeForm} />
      )}
    </Screen>
  );
}
