import type {ReactNode} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {ControlRow} from 'components/content/ListRow';
import {Toggle} from 'components/content/Toggle';
import type {IconName} from 'components/core';
import type {FieldProps} from 'components/form/fieldProps';

interface ToggleFieldProps<Values extends FieldValues> extends FieldProps<Values, boolean> {
  icon: IconName;
}

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
}: ToggleFieldProps<Values>): ReactNode {
  const {value, onChange} = useController({control, name}).field;
  return (
    <ControlRow keepsInline icon={icon} title={label}>
      <Toggle label={label} value={value} onChange={onChange} />
    </ControlRow>
  );
}
