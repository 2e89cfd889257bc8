import type {ReactNode} from 'react';

export function RadarScreen(): ReactNode {
  return null;
}
