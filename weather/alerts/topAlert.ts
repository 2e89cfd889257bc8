import type {Alert} from 'types/alert';
import {isEmergency} from 'weather/alerts/text/labels';

/**
 * Returns the alert that leaves the least time to act. `alerts` are in display order, in which an emergency has the
 * rank of an ordinary warning, and a Hurricane Warning of yesterday precedes a Tornado Warning of this minute.
 */
export function findTopAlert(alerts: readonly Alert[]): Alert | undefined {
  const tornadoWarnings = alerts.filter(alert => alert.event === 'Tornado Warning');
  const candidates = tornadoWarnings.length > 0 ? tornadoWarnings : alerts;
  return candidates.find(isEmergency) ?? candidates[0];
}
