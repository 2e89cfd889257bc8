import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {NativeTimePicker} from 'services/native/NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const PROPS = {value: {hour: 2, minute: 30}, is24Hour: true, onChange: jest.fn(), onClose: jest.fn()};
const EXPECTED_OPTIONS = {mode: 'time', timeZoneName: 'UTC', value: new Date('2000-01-01T02:30Z')};

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  return render(<NativeTimePicker {...PROPS} />);
}

/** Renders the picker and returns the options that the library receives. */
async function getPickerOptions(platform) {
  await renderPicker(platform);
  const openPicker = platform === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return openPicker.mock.lastCall[0];
}

test.each([
  ['ios', {display: 'spinner'}],
  ['android', {is24Hour: true}],
])('on %s the picker receives the time in UTC and %j', async (platform, expectedOptions) => {
  expect(await getPickerOptions(platform)).toMatchObject({...EXPECTED_OPTIONS, ...expectedOptions});
});

test.each(['ios', 'android'])('on %s a changed time is read in UTC', async platform => {
  const options = await getPickerOptions(platform);

  options.onValueChange({}, new Date('2000-01-01T18:05Z'));

  expect(PROPS.onChange).toHaveBeenCalledWith({hour: 18, minute: 5});
});

test.each([
  ['the iOS wheels stay open', 'ios', 0],
  ['the Android dialog closes', 'android', 1],
])('%s after a change', async (_rule, platform, expectedCloseCount) => {
  const options = await getPickerOptions(platform);

  options.onValueChange({}, new Date('2000-01-01T18:05Z'));

  expect(PROPS.onClose).toHaveBeenCalledTimes(expectedCloseCount);
});

test('a render does not open the Android dialog again', async () => {
  const {rerender} = await renderPicker('android');

  await rerender(<NativeTimePicker {...PROPS} onChange={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
