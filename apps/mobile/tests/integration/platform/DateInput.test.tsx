import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput } from '../../../src/platform/DateInput';

// Not the engine's own zone, as after a flight.
jest.mock('../../../src/platform/zone', () => ({ deviceZone: () => 'America/Los_Angeles' }));

async function openOn(value: string) {
  const onChange = jest.fn();
  await render(
    <DateInput label="Start" value={value} placeholder="" textStyle={{}} onChange={onChange} />,
  );
  await fireEvent.press(screen.getByRole('button'));
  return onChange;
}

const lateOnThe31st = new Date('2027-01-31T23:30-08:00');
const noonOnThe20th = new Date('2027-01-20T12:00-08:00');

afterEach(() => jest.restoreAllMocks());

test('iOS opens a calendar on the local day, and reports the local day picked', async () => {
  const onChange = await openOn('2027-01-20');
  const [calendar] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  expect(calendar.props.date).toBe(noonOnThe20th.getTime());
  await fireEvent(calendar, 'change', { nativeEvent: { timestamp: lateOnThe31st.getTime() } });
  expect(onChange.mock.calls).toEqual([['2027-01-31']]);
});

test('Android opens the system’s dialog', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = await openOn('2027-01-20');
  const [{ value, onValueChange }] = open.mock.calls[0];
  expect(value).toEqual(noonOnThe20th);
  onValueChange({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, lateOnThe31st);
  expect(onChange.mock.calls).toEqual([['2027-01-31']]);
});
