import type {ReactNode} from 'react';

export function LocationsScreen(): ReactNode {
  return null;
}
