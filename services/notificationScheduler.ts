import type {PermissionStatus, Unsubscribe} from 'services/deviceServices';
import type {TimeOfDay} from 'utils/timeOfDay';

export interface NotificationPermissions {
  status: PermissionStatus;
  /** The Android channels that the user has turned off. */
  disabledChannelIds: string[];
  /** Without it Android delays a scheduled notification by up to an hour. Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export interface LocalNotification {
  /** A notification replaces a scheduled or displayed one with the same `id`. */
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
  channelId: string;
  /** Whether iOS may deliver it during a Focus. */
  isTimeSensitive: boolean;
}

/** In the phone's time zone. */
export interface WeeklyTrigger extends TimeOfDay {
  /** 0 is Sunday. */
  weekday: number;
}

interface DisplayedNotification {
  /** The `id` of a local notification, or the collapse id of a push. */
  id: string;
  /** Android does not keep the data of a push that it displayed while the app was in the background. */
  data: unknown;
}

export interface NotificationScheduler {
  getPermissions: () => Promise<NotificationPermissions>;
  /** Shows the prompt where the system allows it, and resolves after the answer. */
  requestPermission: () => Promise<unknown>;
  /** Opens Android's "Alarms & reminders" setting, and resolves when the user returns. */
  requestExactAlarms: () => Promise<unknown>;
  /** Also resolves when the permission or the channel is off and nothing is displayed. */
  display: (notification: LocalNotification) => Promise<unknown>;
  getDisplayed: () => Promise<DisplayedNotification[]>;
  scheduleWeekly: (notification: LocalNotification, trigger: WeeklyTrigger) => Promise<unknown>;
  getScheduledIds: () => Promise<string[]>;
  cancelScheduled: (id: string) => Promise<void>;
  /** Calls `listener` with the data of each tapped notification, starting with the one that launched the app. */
  onTap: (listener: (data: unknown) => void) => Unsubscribe;
  setBackgroundTaskEnabled: (isEnabled: boolean) => Promise<void>;
}
