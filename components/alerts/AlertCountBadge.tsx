import type {ReactNode} from 'react';

export function AlertCountBadge(_props: {location?: unknown}): ReactNode {
  return null;
}
