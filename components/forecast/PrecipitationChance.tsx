import type {ReactNode} from 'react';

import {Typography} from 'components/text';
import {formatPercent} from 'weather/format';
import {SLIGHT_CHANCE_PCT} from 'weather/precipitation';

interface PrecipitationChanceProps {
  precipPct: number | null;
}

export function isNotableChance(precipPct: number | null): boolean {
  return precipPct !== null && precipPct >= SLIGHT_CHANCE_PCT;
}

export function PrecipitationChance({precipPct}: PrecipitationChanceProps): ReactNode {
  const isNotable = isNotableChance(precipPct);
  return (
    <Typography
      variant="caption"
      weight={isNotable ? 'bold' : 'regular'}
      color={isNotable ? 'primary' : 'textSecondary'}>
      {formatPercent(precipPct)}
    </Typography>
  );
}
