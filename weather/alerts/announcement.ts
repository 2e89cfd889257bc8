import type {Alert} from 'types/alert';
import type {TimeFormat} from 'utils/timeFormat';
import {createRecordTemplate, isRepetition, type NotificationRecord} from 'weather/alerts/notification/records';
import {getAlertTitle, getThreatLabels} from 'weather/alerts/text/labels';
import {formatAlertTiming} from 'weather/alerts/text/timing';
import {getAlertZoneKeys} from 'weather/alerts/warnedArea';

interface AnnouncementInput {
  activeAlerts: readonly Alert[];
  /** The warnings that have been announced. */
  records: readonly NotificationRecord[];
  locationName: string;
  timeFormat: TimeFormat;
  now: number;
}

interface Announcement {
  text: string;
  /** Replaces the records of the input. */
  records: NotificationRecord[];
}

function describeWarning(alert: Alert, {locationName, timeFormat, now}: AnnouncementInput): string {
  const subject = `${getAlertTitle(alert)} for ${locationName}`;
  return `${[subject, ...getThreatLabels(alert), formatAlertTiming(alert, now, timeFormat)].join('. ')}.`;
}

/**
 * Returns the screen reader text for the new and the escalated warnings, or null when there are none.
 * They share one text, because a second announcement would interrupt the first.
 */
export function planAnnouncement(input: AnnouncementInput): Announcement | null {
  const {activeAlerts, records, now} = input;
  const newWarnings = activeAlerts
    .filter(({category}) => category === 'warning')
    .map(alert => ({alert, record: {...createRecordTemplate(alert, now), zoneKeys: getAlertZoneKeys(alert)}}))
    .filter(({record}) => !records.some(previous => isRepetition(record, previous)));
  if (newWarnings.length === 0) {
    return null;
  }
  return {
    text: newWarnings.map(({alert}) => describeWarning(alert, input)).join(' '),
    records: [...records, ...newWarnings.map(({record}) => record)],
  };
}
