import hashText from '@emotion/hash';

import type {Alert} from 'types/alert';
import {getCustomHeadline} from 'weather/alerts/text/labels';
import {getAlertZoneKeys} from 'weather/alerts/warnedArea';

function getIdentifyingFields(alert: Alert): unknown[] {
  // Two evacuation orders from one sender for one county are different events unless their content is equal.
  if (alert.category === 'warning') {
    return [alert.event, getCustomHeadline(alert), alert.description, alert.instruction, alert.polygons];
  }
  // Each polygon statement describes its own storm.
  if (alert.polygons.length > 0) {
    return [alert.id];
  }
  return [alert.sender, alert.event, getAlertZoneKeys(alert).sort()];
}

/**
 * Returns the key that the messages of one event share.
 * Messages without VTEC belong to one event only if their time ranges also overlap.
 */
export function getEventKey(alert: Alert): string {
  return alert.vtec?.eventKey ?? hashText(JSON.stringify(getIdentifyingFields(alert)));
}
