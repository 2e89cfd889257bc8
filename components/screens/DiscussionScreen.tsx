import type {ReactNode} from 'react';

export function DiscussionScreen(): ReactNode {
  return null;
}
