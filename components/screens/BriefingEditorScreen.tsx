import type {ReactNode} from 'react';

export function BriefingEditorScreen(): ReactNode {
  return null;
}
