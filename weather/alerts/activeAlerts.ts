import type {Alert} from 'types/alert';
import type {Snapshot} from 'types/snapshot';
import {collapseAlerts} from 'weather/alerts/collapse';
import {compareAlerts} from 'weather/alerts/ordering';
import {isAlertActive} from 'weather/alerts/validity';

/** Returns the alerts of one response that are in force anywhere, in display order. */
export function selectActiveAlerts({data, fetchedAt}: Snapshot<Alert[]>, now: number): Alert[] {
  return collapseAlerts(data)
    .map(({alert}) => alert)
    .filter(alert => isAlertActive(alert, fetchedAt, now))
    .sort(compareAlerts);
}
