import { longDate } from '@hereabouts/domain/wording';
import { useDevice } from '../../context/DeviceContext';
import { BoundField } from './BoundField';
import { PickedValue } from './InputFrame';
import { Row } from './Layout';

function PickerInput({ text, caption, icon, invalid, ...picker }) {
  const { Picker } = useDevice();
  return (
    <Picker {...picker} spokenValue={text}>
      <PickedValue label={caption ?? picker.label} text={text} icon={icon} invalid={invalid} />
    </Picker>
  );
}

/** Where `value` can be empty, pass the `text` to show and the date that the picker `opensAt`. */
export const DateInput = (props) => (
  <PickerInput mode="date" icon="calendar-outline" text={longDate(props.value)} {...props} />
);

export const TimeInput = (props) => <PickerInput mode="time" text={props.value} {...props} />;

export function HoursFields({ control, start = 'start', end = 'end' }) {
  return (
    <Row gap={10} align="flex-start">
      <BoundField fill control={control} name={start} as={TimeInput} label="Start" />
      <BoundField fill control={control} name={end} as={TimeInput} label="End" />
    </Row>
  );
}
