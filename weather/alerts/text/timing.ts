import type {Alert} from 'types/alert';
import {clampValue} from 'utils/math';
import {joinParts} from 'utils/text';
import {DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS, toEpochMs} from 'utils/time';
import {formatClockTime, formatDuration, formatTimeWithDay, type TimeFormat} from 'utils/timeFormat';
import {formatIssuerTime} from 'weather/alerts/text/issuerTime';
import {
  getEndTimestamp,
  getStartTimestamp,
  getTimeRange,
  hasAlertEnded,
  hasAlertStarted,
  isCancellation,
  isOpenEnded,
} from 'weather/alerts/validity';

const MAX_ROW_COUNTDOWN_MS = 2 * HOUR_MS;
const TIMELINE_DURATION_MS = DAY_MS;

/** Fractions of the timeline, where 0 is now and 1 is 24 h later. */
export interface TimelineSpan {
  start: number;
  end: number;
}

function formatTiming(alert: Alert, now: number, formatTime: (timestamp: string) => string): string {
  if (hasAlertEnded(alert, now)) {
    return `Ended ${formatTime(isCancellation(alert) ? alert.sent : getEndTimestamp(alert))}`;
  }
  const end = isOpenEnded(alert) ? 'further notice' : formatTime(getEndTimestamp(alert));
  if (hasAlertStarted(alert, now)) {
    return `Until ${end}`;
  }
  const start = formatTime(getStartTimestamp(alert));
  const {startsAt, endsAt} = getTimeRange(alert);
  // Without `ends`, the end is `expires`, which can precede the onset.
  return isOpenEnded(alert) || endsAt > startsAt ? `Starts ${start}, until ${end}` : `Starts ${start}`;
}

/** Names midnight by the day that it ends: `midnight Thursday`, because `12:00 AM Friday` is often read as Friday night. */
function formatAlertTime(timestamp: string, now: number, format: TimeFormat): string {
  const previousMinute = toEpochMs(timestamp) - MINUTE_MS;
  const previousMinuteDate = getLocalDate(previousMinute, format.timeZone);
  const isMidnight = previousMinuteDate !== getLocalDate(timestamp, format.timeZone);
  if (!isMidnight) {
    return formatTimeWithDay(timestamp, now, format);
  }
  if (previousMinuteDate === getLocalDate(now, format.timeZone)) {
    return 'midnight tonight';
  }
  return formatTimeWithDay(previousMinute, now, format).replace(formatClockTime(previousMinute, format), 'midnight');
}

/** `Until 2:15 PM`, `Starts 4:00 PM, until 7:00 AM Wednesday`, `Until further notice` or `Ended 2:15 PM`. */
export function formatAlertTiming(alert: Alert, now: number, format: TimeFormat): string {
  return formatTiming(alert, now, timestamp => formatAlertTime(timestamp, now, format));
}

/** `Until 2:15 PM CDT`, for text whose reader can be in any time zone. */
export function formatIssuerTiming(alert: Alert, now: number, is24Hour: boolean): string {
  return formatTiming(alert, now, timestamp => formatIssuerTime(timestamp, alert, now, is24Hour));
}

/** `34 min left`, `5 h 20 min left` or `3 days left`. Null unless `alert` is in progress and has a fixed end. */
export function formatTimeRemaining(alert: Alert, now: number): string | null {
  if (!hasAlertStarted(alert, now) || hasAlertEnded(alert, now) || isOpenEnded(alert)) {
    return null;
  }
  const remainingMs = getTimeRange(alert).endsAt - now;
  if (remainingMs >= 2 * DAY_MS) {
    return `${Math.round(remainingMs / DAY_MS)} days left`;
  }
  // Rounds up, so that an alert in force never has `0 min left`.
  return `${formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS)} left`;
}

/** `Until 10:00 PM`, and within 2 h of the end `Until 2:15 PM · 34 min left`. */
export function formatRowTiming(alert: Alert, now: number, format: TimeFormat): string {
  const isEndNear = getTimeRange(alert).endsAt - now <= MAX_ROW_COUNTDOWN_MS;
  return joinParts([formatAlertTiming(alert, now, format), isEndNear && formatTimeRemaining(alert, now)]);
}

/** Whether the message expires while its event continues, so that `expires` could be misread as the end. */
export function isExpiryBeforeEnd(alert: Alert): boolean {
  return isOpenEnded(alert) || toEpochMs(alert.expires) < getTimeRange(alert).endsAt;
}

/** Returns the part of the next 24 h in which `alert` is in force. `start` equals `end` when there is none. */
export function getTimelineSpan(alert: Alert, now: number): TimelineSpan {
  const getFraction = (time: number): number => clampValue((time - now) / TIMELINE_DURATION_MS, 0, 1);
  const {startsAt, endsAt} = getTimeRange(alert);
  return {start: getFraction(startsAt), end: isOpenEnded(alert) ? 1 : getFraction(Math.max(startsAt, endsAt))};
}
