import hashText from '@emotion/hash';

import type {AlertCategory} from 'types/alert';
import {joinParts} from 'utils/text';
import {DAY_MS} from 'utils/time';
import type {AlertNotification} from 'weather/alerts/notification/alertIndex';
import {type AlertPushData, createPushData} from 'weather/alerts/notification/pushData';
import {formatShortArea} from 'weather/alerts/text/area';
import {getAlertTitle, getCustomHeadline, getThreatLabels} from 'weather/alerts/text/labels';
import {formatIssuerTiming} from 'weather/alerts/text/timing';
import {isOpenEnded} from 'weather/alerts/validity';

/** Android stores the user's sound and importance choices under these ids, so they must not change. */
export const ALERT_CHANNEL_IDS: Record<AlertCategory, string> = {
  warning: 'warnings',
  watch: 'watches',
  advisory: 'advisories',
  outlook: 'outlooks',
  other: 'other-alerts',
};

const AREA_TARGET_LENGTH = 60;
/** In code points. Keeps a push under the 4 KB limit of APNs and FCM. */
const MAX_LINE_LENGTH = 140;
const OPEN_ENDED_DELIVERY_TIMEOUT_MS = DAY_MS;

export interface AlertNotificationContent {
  title: string;
  body: string;
  data: AlertPushData;
  channelId: string;
  /** Whether iOS may deliver it during a Focus. */
  isTimeSensitive: boolean;
  /** Equal for each delivery of one message. An alert id itself exceeds the 64 bytes that APNs allows. */
  collapseId: string;
  /** The epoch milliseconds after which an undelivered push is discarded. */
  deliveryDeadline: number;
}

function truncateLine(text: string): string {
  const codePoints = Array.from(text);
  return codePoints.length > MAX_LINE_LENGTH ? `${codePoints.slice(0, MAX_LINE_LENGTH - 1).join('')}…` : text;
}

/** The threat line distinguishes an escalation from the notification before it. */
function formatBody({alert, record}: AlertNotification, now: number, is24Hour: boolean): string {
  const lines = [
    joinParts([getCustomHeadline(alert), ...getThreatLabels(alert)]),
    formatShortArea(alert, {preferredZoneKeys: record.zoneKeys, targetLength: AREA_TARGET_LENGTH}),
    formatIssuerTiming(alert, now, is24Hour),
  ];
  return joinParts(lines.map(truncateLine), '\n');
}

export function getCollapseId(alertId: string): string {
  return `alert-${hashText(alertId)}`;
}

/** The relay does not know a device's clock setting and omits `is24Hour`. */
export function createNotificationContent(
  notification: AlertNotification,
  now: number,
  is24Hour = false,
): AlertNotificationContent {
  const {alert, record} = notification;
  return {
    title: truncateLine(getAlertTitle(alert)),
    body: formatBody(notification, now, is24Hour),
    data: createPushData(record),
    channelId: ALERT_CHANNEL_IDS[alert.category],
    isTimeSensitive: alert.category === 'warning',
    collapseId: getCollapseId(alert.id),
    deliveryDeadline: isOpenEnded(alert) ? now + OPEN_ENDED_DELIVERY_TIMEOUT_MS : record.endsAt,
  };
}
