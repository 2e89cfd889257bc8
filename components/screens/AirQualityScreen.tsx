import type {ReactNode} from 'react';

export function AirQualityScreen(): ReactNode {
  return null;
}
