import type {Alert} from 'types/alert';
import {toEpochMs} from 'utils/time';
import {getAlertZoneKeys} from 'weather/alerts/coverage';
import {getEventKey} from 'weather/alerts/eventKey';
import {getTimeRange, hasTimeOverlap, isCancellation} from 'weather/alerts/validity';

const UNKNOWN_ZONE_KEY = 'unknown';

interface CollapsedAlert {
  alert: Alert;
  /** The zones in which no other message cancels or supersedes `alert`. */
  zoneKeys: string[];
}

interface Message {
  alert: Alert;
  zoneKeys: string[];
  eventKey: string;
  sentAt: number;
}

/** What the messages for one zone say about each other. */
interface ZoneHistory {
  referencedIds: Set<string>;
  latestByEventKey: Map<string, Message>;
}

function createMessage(alert: Alert, zoneKeys: string[]): Message {
  return {
    alert,
    zoneKeys: zoneKeys.length > 0 ? zoneKeys : [UNKNOWN_ZONE_KEY],
    eventKey: getEventKey(alert),
    sentAt: toEpochMs(alert.sent),
  };
}

function buildZoneHistories(messages: Message[]): Map<string, ZoneHistory> {
  const histories = new Map<string, ZoneHistory>();
  for (const message of messages) {
    for (const zoneKey of message.zoneKeys) {
      const history: ZoneHistory = histories.get(zoneKey) ?? {referencedIds: new Set(), latestByEventKey: new Map()};
      histories.set(zoneKey, history);
      message.alert.references.forEach(id => history.referencedIds.add(id));
      const latest = history.latestByEventKey.get(message.eventKey);
      if (!latest || message.sentAt > latest.sentAt) {
        history.latestByEventKey.set(message.eventKey, message);
      }
    }
  }
  return histories;
}

function isSuperseded({alert, eventKey, sentAt}: Message, history: ZoneHistory | undefined): boolean {
  if (history?.referencedIds.has(alert.id)) {
    return true;
  }
  // Some VTEC updates and all reissues of other products have no `references`.
  const latest = history?.latestByEventKey.get(eventKey);
  if (!latest || latest.sentAt === sentAt) {
    return false;
  }
  return alert.vtec !== null || hasTimeOverlap(getTimeRange(alert), getTimeRange(latest.alert));
}

/**
 * Removes repeated ids, cancellations, and messages that are cancelled or superseded in all of their zones.
 * Each zone is evaluated separately, because one county's cancellation shares its event key and references with the
 * continuation for the other counties.
 */
export function collapseAlerts(
  alerts: readonly Alert[],
  getZoneKeys: (alert: Alert) => string[] = getAlertZoneKeys,
): CollapsedAlert[] {
  const alertsById = new Map(alerts.map(alert => [alert.id, alert]));
  const messages = [...alertsById.values()].map(alert => createMessage(alert, getZoneKeys(alert)));
  const histories = buildZoneHistories(messages);
  return messages
    .filter(({alert}) => !isCancellation(alert))
    .map(message => ({
      alert: message.alert,
      zoneKeys: message.zoneKeys.filter(zoneKey => !isSuperseded(message, histories.get(zoneKey))),
    }))
    .filter(({zoneKeys}) => zoneKeys.length > 0);
}
