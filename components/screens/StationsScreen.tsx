import type {ReactNode} from 'react';

export function StationsScreen(): ReactNode {
  return null;
}
