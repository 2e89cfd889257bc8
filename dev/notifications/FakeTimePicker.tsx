import type {ReactNode} from 'react';

export function FakeTimePicker(): ReactNode {
  return null;
}
