import type {ReactNode} from 'react';

import {ButtonRow} from 'components/content/ListRow';
import {useRuntime} from 'hooks/useRuntime';
import {displayTestNotification} from 'notifications/alerts/testNotification';
import {showToast} from 'utils/toast';

export function TestNotificationRow(): ReactNode {
  const runtime = useRuntime();

  async function sendTest(): Promise<void> {
    const isDisplayed = await displayTestNotification(runtime);
    showToast(
      isDisplayed
        ? 'Test notification sent.'
        : 'The test could not be shown. Check your phone’s notification settings.',
    );
  }

  return (
    <ButtonRow
      icon="paper-plane-outline"
      title="Send a test notification"
      subtitle="See and hear how a warning arrives"
      trailingIcon={null}
      onPress={() => void sendTest()}
    />
  );
}
