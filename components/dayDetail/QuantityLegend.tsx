import type {ReactNode} from 'react';
import Svg, {Line} from 'react-native-svg';

import {HorizontalStack} from 'components/core';
import type {Quantity} from 'components/dayDetail/daySeries';
import {Typography} from 'components/text';
import {useUnits} from 'hooks/useSettings';
import {WIND_COLOR} from 'theme/chartColors';
import {formatWindSpeed} from 'weather/format';

interface LegendItemProps {
  label: string;
  line?: 'solid' | 'dashed';
}

function LegendItem({label, line}: LegendItemProps): ReactNode {
  return (
    <HorizontalStack gap={6} justify="center" style={{flexShrink: 1}}>
      {line && (
        <Svg aria-hidden width={22} height={4}>
          <Line
            x1={1.5}
            x2={20.5}
            y1={2}
            y2={2}
            stroke={WIND_COLOR}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={line === 'dashed' ? [3, 5] : undefined}
          />
        </Svg>
      )}
      <Typography variant="caption" color="textSecondary" align="center">
        {label}
      </Typography>
    </HorizontalStack>
  );
}

interface QuantityLegendProps {
  quantity: Quantity;
  hasGusts: boolean;
}

/** Names the lines of the chart and the unit of its axis. */
export function QuantityLegend({quantity, hasGusts}: QuantityLegendProps): ReactNode {
  const {tempUnit, windUnit} = useUnits();
  switch (quantity) {
    case 'Temperature':
      return <LegendItem label={`Air temperature in °${tempUnit}`} />;
    case 'Feels like':
      return <LegendItem label={`With wind chill or heat index, in °${tempUnit}`} />;
    case 'Wind':
      return (
        <HorizontalStack wrap justify="center" style={{columnGap: 16}}>
          <LegendItem line="solid" label={`Wind in ${formatWindSpeed(0, windUnit).unit}`} />
          {hasGusts ? <LegendItem line="dashed" label="Gusts" /> : <LegendItem label="Gusts not available" />}
        </HorizontalStack>
      );
  }
}
