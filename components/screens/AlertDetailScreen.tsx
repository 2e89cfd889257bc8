import type {ReactNode} from 'react';

export function AlertDetailScreen(): ReactNode {
  return null;
}
