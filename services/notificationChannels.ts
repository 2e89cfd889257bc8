import {ALERT_CHANNEL_IDS} from 'weather/alerts/notification/content';

export const BRIEFING_CHANNEL_ID = 'briefings';

interface NotificationChannel {
  id: string;
  /** Shown in the system settings. */
  name: string;
  /** `high` appears over other apps, `default` only sounds, and `low` is silent. The user can change it. */
  importance: 'high' | 'default' | 'low';
}

/** Android only. */
export const NOTIFICATION_CHANNELS: readonly NotificationChannel[] = [
  {id: ALERT_CHANNEL_IDS.warning, name: 'Warnings', importance: 'high'},
  {id: ALERT_CHANNEL_IDS.watch, name: 'Watches', importance: 'high'},
  {id: ALERT_CHANNEL_IDS.advisory, name: 'Advisories', importance: 'default'},
  {id: ALERT_CHANNEL_IDS.outlook, name: 'Outlooks', importance: 'low'},
  {id: ALERT_CHANNEL_IDS.other, name: 'Statements and other alerts', importance: 'default'},
  {id: BRIEFING_CHANNEL_ID, name: 'Daily briefings', importance: 'default'},
];
