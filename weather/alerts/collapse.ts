import type {Alert} from 'types/alert';
import {groupByKey} from 'utils/groupByKey';
import {toEpochMs} from 'utils/time';
import {getEventKey} from 'weather/alerts/eventKey';
import {getTimeRange, hasTimeOverlap, isCancellation} from 'weather/alerts/validity';
import {getAlertZoneKeys} from 'weather/alerts/warnedArea';

const UNKNOWN_ZONE_KEY = 'unknown';

interface CollapsedAlert {
  alert: Alert;
  /** The zones in which no other message cancels or supersedes `alert`. */
  zoneKeys: string[];
}

interface Message {
  alert: Alert;
  sentAt: number;
  zoneKeys: string[];
  supersededZoneKeys: Set<string>;
}

function createMessage(alert: Alert, zoneKeys: string[]): Message {
  return {
    alert,
    sentAt: toEpochMs(alert.sent),
    zoneKeys: zoneKeys.length > 0 ? zoneKeys : [UNKNOWN_ZONE_KEY],
    supersededZoneKeys: new Set(),
  };
}

function markReferencedMessages(messagesById: Map<string, Message>): void {
  for (const {alert, zoneKeys} of messagesById.values()) {
    for (const referencedMessage of alert.references.flatMap(id => messagesById.get(id) ?? [])) {
      zoneKeys.forEach(zoneKey => referencedMessage.supersededZoneKeys.add(zoneKey));
    }
  }
}

function isSupersededBy({alert, sentAt}: Message, latest: Message): boolean {
  return (
    sentAt < latest.sentAt && (alert.vtec !== null || hasTimeOverlap(getTimeRange(alert), getTimeRange(latest.alert)))
  );
}

/** `messages` share one event key. Some VTEC updates and all reissues of other products have no `references`. */
function markEarlierMessages(messages: Message[]): void {
  const latestByZoneKey = new Map<string, Message>();
  for (const message of messages.sort((first, second) => second.sentAt - first.sentAt)) {
    for (const zoneKey of message.zoneKeys) {
      const latest = latestByZoneKey.get(zoneKey);
      if (!latest) {
        latestByZoneKey.set(zoneKey, message);
      } else if (isSupersededBy(message, latest)) {
        message.supersededZoneKeys.add(zoneKey);
      }
    }
  }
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
  const messagesById = new Map(alerts.map(alert => [alert.id, createMessage(alert, getZoneKeys(alert))]));
  const messages = [...messagesById.values()];
  markReferencedMessages(messagesById);
  groupByKey(messages, ({alert}) => getEventKey(alert)).forEach(markEarlierMessages);
  return messages
    .map(({alert, zoneKeys, supersededZoneKeys}) => ({
      alert,
      zoneKeys: zoneKeys.filter(zoneKey => !supersededZoneKeys.has(zoneKey)),
    }))
    .filter(({alert, zoneKeys}) => zoneKeys.length > 0 && !isCancellation(alert));
}
