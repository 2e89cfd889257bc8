import type {TimeOfDay} from 'utils/timeOfDay';

/** The picker is open while it is mounted: wheels in the layout on iOS, a dialog on Android. */
export interface TimePickerProps {
  value: TimeOfDay;
  is24Hour: boolean;
  onChange: (value: TimeOfDay) => void;
  /** Called when the dialog closes, with or without a change. */
  onClose: () => void;
}
