import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';

/** The props of a field that edits a `Value` in a form of `Values`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}
