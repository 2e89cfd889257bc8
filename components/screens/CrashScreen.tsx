import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {Button} from 'components/content/Button';
import {EmptyState, ILLUSTRATION_SIZE} from 'components/content/EmptyState';
import {TabScrollView} from 'components/content/Screen';

/** Replaces a screen that threw while rendering. The other screens keep working. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  return (
    <TabScrollView>
      <EmptyState
        illustration={<ConditionIcon condition="tsra" size={ILLUSTRATION_SIZE} />}
        badge="construct"
        title="Something went wrong"
        message="This screen could not be shown. Your locations and settings are safe.">
        <Button label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </TabScrollView>
  );
}
