import type {ReactNode} from 'react';

import type {FakeDevice} from 'dev/device/fakeDevice';

export function NotificationControls(_props: {device: FakeDevice}): ReactNode {
  return null;
}
