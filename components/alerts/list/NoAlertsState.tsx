import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {EmptyState} from 'components/content/EmptyState';
import type {LocationProps} from 'components/locations/locationProps';
import {useMonitoring} from 'hooks/useMonitoring';

export function NoAlertsState({location}: LocationProps): ReactNode {
  const {isMonitored, setMonitored} = useMonitoring(location);
  return (
    <EmptyState
      illustration="skc"
      badge="checkmark-circle"
      badgeColor="success"
      title="No active alerts for this location"
      message={isMonitored ? 'Monitoring is on for this location.' : 'Turn on monitoring to hear about the next one.'}>
      {!isMonitored && <Button variant="outlined" label="Monitor alerts" onPress={() => setMonitored(true)} />}
    </EmptyState>
  );
}
