import type {ReactNode} from 'react';

import {AlertList} from 'components/alerts/list/AlertList';
import {MonitoringBell} from 'components/alerts/list/MonitoringBell';
import {TabScreen, TabScrollView} from 'components/content/Screen';
import {LocationProblemState} from 'components/locations/LocationProblemState';
import type {LocationProps} from 'components/locations/locationProps';
import {describeArea} from 'components/locations/locationText';
import {type AlertsResult, useAlerts} from 'hooks/useAlerts';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useSelectedLocation} from 'hooks/useLocations';
import {useClockValue} from 'hooks/useNow';
import {joinParts} from 'utils/text';
import {formatAge} from 'utils/timeFormat';

function describeCheck({status, checkedAt}: AlertsResult, now: number): string {
  if (status === 'loading') {
    return 'checking…';
  }
  return checkedAt === null ? 'not checked' : `checked ${formatAge(checkedAt, now)}`;
}

function LocationAlertsScreen({location}: LocationProps): ReactNode {
  const alerts = useAlerts(location);
  const checkText = useClockValue(now => describeCheck(alerts, now));
  return (
    <TabScreen
      title="Alerts"
      subtitle={joinParts([describeArea(location) ?? location.name, checkText])}
      action={<MonitoringBell location={location} />}>
      <AlertList location={location} alerts={alerts} />
    </TabScreen>
  );
}

export function AlertsScreen(): ReactNode {
  const location = useSelectedLocation();
  const problem = useLocationProblem(location);
  if (problem) {
    return (
      <TabScreen title="Alerts" subtitle={location?.name}>
        <TabScrollView>
          <LocationProblemState problem={problem} />
        </TabScrollView>
      </TabScreen>
    );
  }
  return location && <LocationAlertsScreen key={location.id} location={location} />;
}
