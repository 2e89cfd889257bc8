import type {ReactNode} from 'react';

import {AlertList} from 'components/alerts/list/AlertList';
import {AlertsSubtitle} from 'components/alerts/list/AlertsSubtitle';
import {MonitoringBell} from 'components/alerts/list/MonitoringBell';
import {TabScreen, TabScrollView} from 'components/content/Screen';
import {LocationProblemState} from 'components/locations/LocationProblemState';
import type {LocationProps} from 'components/locations/locationProps';
import {type AlertsResult, useAlerts} from 'hooks/useAlerts';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useSelectedLocation} from 'hooks/useLocations';
import {useClockValue} from 'hooks/useNow';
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
    <TabScreen title="Alerts" action={<MonitoringBell location={location} />}>
      <AlertsSubtitle location={location} checkText={checkText} />
      <AlertList location={location} alerts={alerts} />
    </TabScreen>
  );
}

export function AlertsScreen(): ReactNode {
  const location = useSelectedLocation();
  const problem = useLocationProblem(location);
  if (problem) {
    return (
      <TabScreen title="Alerts">
        {location && <AlertsSubtitle location={location} />}
        <TabScrollView>
          <LocationProblemState problem={problem} />
        </TabScrollView>
      </TabScreen>
    );
  }
  return location && <LocationAlertsScreen key={location.id} location={location} />;
}
