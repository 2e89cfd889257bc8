import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {Button} from 'components/content/Button';
import {EmptyState} from 'components/content/EmptyState';
import {TabScrollView} from 'components/content/Screen';

/** Replaces a screen that threw while rendering. The other screens keep working. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  return (
    <TabScrollView>
      <EmptyState
        illustration="tsra"
        badge="construct"
        title="Something went wrong"
        message="This screen could not be shown. Your locations and settings are safe.">
        <Button label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </TabScrollView>
  );
}
