import type {ReactNode} from 'react';

export function AlertNotificationsScreen(): ReactNode {
  return null;
}
