import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Picker } from '../../services/device/Picker';

/** Opens the platform's picker and picks `instant`. Gives what it was opened with, and the result. */
function pick(props, instant) {
  const onChange = jest.fn();
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(instant)));
  render(<Picker label="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByLabelText('When'));
  if (Platform.OS === 'android') return { shown: open.mock.lastCall[0], onChange };

  const native = screen.UNSAFE_getByType(DateTimePicker);
  const shown = native.props;
  fireEvent(native, 'valueChange', {}, new Date(instant));
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('Done'));
  return { shown, onChange };
}

test("a date is picked without passing through the phone's zone", () => {
  const { shown, onChange } = pick(
    { mode: 'date', value: '2027-01-13', minimum: '2027-01-12' },
    '2027-01-15T00:00Z',
  );
  expect(shown).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-01-13T12:00Z'),
    minimumDate: new Date('2027-01-12T00:00Z'),
  });
  expect(onChange.mock.calls).toEqual([['2027-01-15']]);
});

test('a time of day comes back as it was picked', () => {
  const { shown, onChange } = pick({ mode: 'time', value: '09:00' }, '2020-01-01T23:45Z');
  expect(shown.value.getUTCHours()).toBe(9);
  expect(onChange.mock.calls).toEqual([['23:45']]);
});
