import type {ReactNode} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {ControlRow} from 'components/content/ListRow';
import {type Segment, SegmentedControl} from 'components/content/SegmentedControl';
import type {IconName} from 'components/core';
import type {FieldProps} from 'components/form/fieldProps';

interface SegmentedFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  icon: IconName;
  segments: readonly Segment<string>[];
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  icon,
  segments,
}: SegmentedFieldProps<Values>): ReactNode {
  const {value, onChange} = useController({control, name}).field;
  return (
    <ControlRow icon={icon} title={label}>
      <SegmentedControl<string> label={label} segments={segments} value={value} onChange={onChange} />
    </ControlRow>
  );
}
