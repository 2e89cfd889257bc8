export interface TimePickerProps {
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}
