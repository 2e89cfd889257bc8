import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';

import type {LineSymbol} from 'components/artwork/conditionDrawings';
import {getCirclePath, getSpokesPath} from 'components/artwork/paths';
import {getTransform, type Placement} from 'components/artwork/shapes';

const SNOWFLAKE_BRANCHES_PATH =
  'M-4-15l4 4 4-4M-4 15l4-4 4 4M11-11l-1.5 5.5 5.5 1.5M-11-11l1.5 5.5-5.5 1.5M11 11l-1.5-5.5 5.5-1.5M-11 11l1.5-5.5-5.5-1.5';

const SYMBOLS: Record<LineSymbol, {path: string; color: string}> = {
  wind: {path: 'M-16-2h27a3.2 3.2 0 1 0-3-4.4M-11 3h15a3 3 0 1 1-2.8 4.2', color: '#5FA8D3'},
  fog: {path: 'M-16-3h22M11-3h5M-12 3h5M-2 3h15', color: '#93A3BA'},
  smoke: {path: 'M-16-3q4-3 8 0t8 0 8 0 8 0M-16 4q4-3 8 0t8 0 8 0 8 0', color: '#9A8F88'},
  dust: {path: 'M-16-3h20M10-3h.1M16-3h.1M-14 3h.1M-8 3h.1M-2 3h16', color: '#C4934F'},
  tornado: {path: 'M-17-16h34M-14-9.5h26M-8-3h20M-3 3.5h13M-3 10h8M-4 16.5h3', color: '#7B8AA5'},
  hurricane: {
    path: `${getCirclePath(0, 0, 9.5)}${getCirclePath(0, 0, 2.5)}M-9.5 0C-9.5-11-3-17 7-18M9.5 0C9.5 11 3 17-7 18`,
    color: '#E5484D',
  },
  cold: {path: `${getSpokesPath(6, 0, 18)}${SNOWFLAKE_BRANCHES_PATH}`, color: '#4FA3F7'},
};

interface LineSymbolShapeProps extends Placement {
  symbol: LineSymbol;
  /** Replaces the symbol's own color. */
  color?: string;
  strokeWidth?: number;
}

export function LineSymbolShape({symbol, color, strokeWidth = 2.8, ...placement}: LineSymbolShapeProps): ReactNode {
  return (
    <Path
      d={SYMBOLS[symbol].path}
      transform={getTransform(placement)}
      fill="none"
      stroke={color ?? SYMBOLS[symbol].color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
