import type {Alert} from 'types/alert';
import {isEmergency} from 'weather/alerts/text/labels';

/** `alerts` are in display order, in which an emergency has the rank of an ordinary warning. */
export function findTopAlert(alerts: readonly Alert[]): Alert | undefined {
  return alerts.find(isEmergency) ?? alerts[0];
}
