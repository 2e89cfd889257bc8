import type {Alert} from 'types/alert';
import {MINUTE_MS, toEpochMs} from 'utils/time';

export const CANCELLING_VTEC_ACTIONS = ['CAN', 'UPG'];

/** The age up to which a response proves that an alert is in force past its `expires`. */
const MAX_CONFIRMATION_AGE_MS = 10 * MINUTE_MS;

/** In epoch milliseconds. */
interface TimeRange {
  startsAt: number;
  endsAt: number;
}

/** The service also sends cancellations with `messageType` Alert and a future `ends`. */
export function isCancellation({messageType, vtec}: Alert): boolean {
  return messageType === 'Cancel' || (vtec !== null && CANCELLING_VTEC_ACTIONS.includes(vtec.action));
}

/** Whether the message announces that its event will not be extended. The event stays in force until its end. */
export function isExpirationNotice({vtec}: Alert): boolean {
  return vtec?.action === 'EXP';
}

/** Whether the event lasts until further notice, as river floods and hurricane warnings do. */
export function isOpenEnded(alert: Alert): boolean {
  return alert.vtec !== null && alert.ends === null && !isExpirationNotice(alert);
}

export function getStartTimestamp({onset, sent}: Alert): string {
  return onset ?? sent;
}

/** `ends` is the end of the hazard. `expires` is only the deadline for the next message. */
export function getEndTimestamp({ends, expires}: Alert): string {
  return ends ?? expires;
}

export function getTimeRange(alert: Alert): TimeRange {
  return {startsAt: toEpochMs(getStartTimestamp(alert)), endsAt: toEpochMs(getEndTimestamp(alert))};
}

export function hasTimeOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/** An alert that was in force when it was sent has started, even if the device's clock is behind. */
export function hasAlertStarted(alert: Alert, now: number): boolean {
  return getTimeRange(alert).startsAt <= Math.max(now, toEpochMs(alert.sent));
}

export function hasAlertEnded(alert: Alert, now: number): boolean {
  return isCancellation(alert) || (!isOpenEnded(alert) && getTimeRange(alert).endsAt <= now);
}

/** `listedAt` is the fetch time of the latest response that lists `alert`. */
export function isAlertActive(alert: Alert, listedAt: number, now: number): boolean {
  return !hasAlertEnded(alert, now) && (now < toEpochMs(alert.expires) || now - listedAt < MAX_CONFIRMATION_AGE_MS);
}
