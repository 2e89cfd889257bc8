import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {type ReactNode, useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

import type {TimePickerProps} from 'services/timePicker';
import type {TimeOfDay} from 'utils/timeOfDay';

/** The picker edits a date. In UTC every time of day exists, whatever the phone's zone and its DST changes. */
const PICKER_OPTIONS = {mode: 'time', timeZoneName: 'UTC'} as const;

function toDate({hour, minute}: TimeOfDay): Date {
  return new Date(Date.UTC(2000, 0, 1, hour, minute));
}

function toTimeOfDay(date: Date): TimeOfDay {
  return {hour: date.getUTCHours(), minute: date.getUTCMinutes()};
}

/** The library's own Android component would reset the dial on each render with new callbacks. */
function AndroidTimeDialog({value, is24Hour, onChange, onClose}: TimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: toDate(value),
      is24Hour,
      onValueChange: (_event, date) => {
        onChange(toTimeOfDay(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

/** The wheels follow the phone's 12- or 24-hour setting and its appearance. */
function IosTimeWheels({value, onChange}: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      display="spinner"
      value={toDate(value)}
      onValueChange={(_event, date) => onChange(toTimeOfDay(date))}
      style={{alignSelf: 'center', maxWidth: '100%'}}
    />
  );
}

export function NativeTimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeWheels {...props} />;
}
