import type {ReactNode} from 'react';

export function AlertBanner(_props: {location?: unknown}): ReactNode {
  return null;
}
