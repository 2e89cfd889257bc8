import type {ReactNode} from 'react';

export function BriefingScreen(): ReactNode {
  return null;
}
