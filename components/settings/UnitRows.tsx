import type {ReactNode} from 'react';

import {ControlRow, RowGroup} from 'components/content/ListRow';
import {type Segment, SegmentedControl} from 'components/content/SegmentedControl';
import type {IconName} from 'components/core';
import {useUnits, useUpdateSettings} from 'hooks/useSettings';
import type {Units} from 'types/settings';

const SEGMENTS: {[Key in keyof Units]: Segment<Units[Key]>[]} = {
  tempUnit: [
    {value: 'F', label: '°F', spokenLabel: 'Fahrenheit'},
    {value: 'C', label: '°C', spokenLabel: 'Celsius'},
  ],
  windUnit: [
    {value: 'mph', label: 'mph', spokenLabel: 'Miles per hour'},
    {value: 'kmh', label: 'km/h', spokenLabel: 'Kilometers per hour'},
  ],
  pressureUnit: [
    {value: 'inHg', label: 'inHg', spokenLabel: 'Inches of mercury'},
    {value: 'hPa', label: 'hPa', spokenLabel: 'Hectopascals'},
  ],
};

interface UnitRowProps {
  setting: keyof Units;
  title: string;
  icon: IconName;
}

function UnitRow({setting, title, icon}: UnitRowProps): ReactNode {
  const units = useUnits();
  const updateSettings = useUpdateSettings();
  return (
    <ControlRow icon={icon} title={title}>
      <SegmentedControl<Units[keyof Units]>
        label={title}
        segments={SEGMENTS[setting]}
        value={units[setting]}
        onChange={unit => updateSettings({[setting]: unit})}
      />
    </ControlRow>
  );
}

export function UnitRows(): ReactNode {
  return (
    <RowGroup>
      <UnitRow setting="tempUnit" title="Temperature" icon="thermometer-outline" />
      <UnitRow setting="windUnit" title="Wind" icon="flag-outline" />
      <UnitRow setting="pressureUnit" title="Pressure" icon="speedometer-outline" />
    </RowGroup>
  );
}
