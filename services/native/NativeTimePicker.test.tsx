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

test('the iOS wheels exchange the time in UTC and stay open after a change', async () => {
  await renderPicker('ios');
  const [options] = DateTimePicker.mock.lastCall;

  options.onValueChange({}, new Date('2000-01-01T18:05Z'));

  expect(options).toMatchObject({...EXPECTED_OPTIONS, display: 'spinner'});
  expect(PROPS.onChange).toHaveBeenCalledWith({hour: 18, minute: 5});
  expect(PROPS.onClose).not.toHaveBeenCalled();
});

test('the Android dialog exchanges the time in UTC and closes after a change', async () => {
  await renderPicker('android');
  const [options] = DateTimePickerAndroid.open.mock.lastCall;

  options.onValueChange({}, new Date('2000-01-01T18:05Z'));

  expect(options).toMatchObject({...EXPECTED_OPTIONS, is24Hour: true});
  expect(PROPS.onChange).toHaveBeenCalledWith({hour: 18, minute: 5});
  expect(PROPS.onClose).toHaveBeenCalledTimes(1);
});

test('a render does not open the Android dialog again', async () => {
  const {rerender} = await renderPicker('android');

  await rerender(<NativeTimePicker {...PROPS} onChange={() => {}} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
