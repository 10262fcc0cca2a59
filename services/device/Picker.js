import { dateIn, instantAt, timeIn } from '@hereabouts/domain/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../component/common/Button';
import { Dialog } from '../../component/common/Dialog';
import { Touchable } from '../../component/common/Touchable';

// The native pickers deal in instants. Pinning them to UTC keeps the phone's zone out of it.
const ZONE = 'UTC';

const MODES = {
  date: { toInstant: (date) => instantAt(date, '12:00', ZONE), fromInstant: dateIn },
  time: { toInstant: (time) => instantAt('2020-01-01', time, ZONE), fromInstant: timeIn },
};

export function Picker({ mode, value, opensAt, minimum, label, spokenValue, onChange, children }) {
  const [draft, setDraft] = useState(null);
  const { toInstant, fromInstant } = MODES[mode];
  const options = {
    mode,
    timeZoneName: ZONE,
    minimumDate: minimum && instantAt(minimum, '00:00', ZONE),
  };

  function open() {
    if (Platform.OS !== 'android') return setDraft(toInstant(value || opensAt));
    return DateTimePickerAndroid.open({
      ...options,
      value: toInstant(value || opensAt),
      is24Hour: true,
      onValueChange: (_event, picked) => onChange(fromInstant(picked, ZONE)),
    });
  }

  function accept() {
    onChange(fromInstant(draft, ZONE));
    setDraft(null);
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={spokenValue} onPress={open}>
        {children}
      </Touchable>
      {draft && (
        <Dialog title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...options}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            onValueChange={(_event, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
          <Button label="Done" onPress={accept} />
        </Dialog>
      )}
    </>
  );
}
