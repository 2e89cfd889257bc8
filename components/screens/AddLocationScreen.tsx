import type {ReactNode} from 'react';

export function AddLocationScreen(): ReactNode {
  return null;
}
