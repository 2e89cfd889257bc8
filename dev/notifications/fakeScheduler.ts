import {createStore, type StoreApi} from 'zustand/vanilla';

import {startWeeklyTrigger} from 'dev/notifications/fakeWeeklyTriggers';
import type {Clock, PermissionStatus, Unsubscribe} from 'services/deviceServices';
import type {LocalNotification, NotificationPermissions, NotificationScheduler} from 'services/notificationScheduler';

interface DeliveredNotification extends LocalNotification {
  origin: 'local' | 'foregroundPush' | 'backgroundPush';
  /** Epoch milliseconds. */
  deliveredAt: number;
}

export interface FakeScheduler extends NotificationScheduler {
  permissions: NotificationPermissions;
  /** The status that results from the prompt. */
  promptResult: PermissionStatus;
  /** False imitates Android, whose list of displayed notifications lacks the data of a background push. */
  keepsPushData: boolean;
  isBackgroundTaskEnabled: boolean;
  /** Everything that was displayed, oldest first, including what has since been tapped, dismissed or replaced. */
  delivered: StoreApi<DeliveredNotification[]>;
  /** Displays `notification` unless the permission or its channel is off. */
  deliver: (notification: LocalNotification, origin: DeliveredNotification['origin']) => void;
  /** While the app is closed, the tap is kept for the next launch. */
  tap: (notification: LocalNotification) => void;
  dismissAll: () => void;
}

/** Starts before the first permission prompt. */
export function createFakeScheduler(clock: Clock): FakeScheduler {
  const displayedById = new Map<string, DeliveredNotification>();
  const stopTriggerById = new Map<string, Unsubscribe>();
  const pendingTap = createStore<LocalNotification | null>(() => null);

  const scheduler: FakeScheduler = {
    permissions: {status: 'undetermined', disabledChannelIds: [], canScheduleExactAlarms: true},
    promptResult: 'granted',
    keepsPushData: true,
    isBackgroundTaskEnabled: false,
    delivered: createStore<DeliveredNotification[]>(() => []),
    deliver: (notification, origin) => {
      const {status, disabledChannelIds} = scheduler.permissions;
      if (status === 'granted' && !disabledChannelIds.includes(notification.channelId)) {
        const delivery = {...notification, origin, deliveredAt: clock.getTime()};
        displayedById.set(notification.id, delivery);
        scheduler.delivered.setState(deliveries => [...deliveries, delivery], true);
      }
    },
    tap: notification => {
      displayedById.delete(notification.id);
      pendingTap.setState(notification, true);
    },
    dismissAll: () => displayedById.clear(),

    getPermissions: () => Promise.resolve({...scheduler.permissions}),
    requestPermission: () => {
      if (scheduler.permissions.status === 'undetermined') {
        scheduler.permissions.status = scheduler.promptResult;
      }
      return Promise.resolve();
    },
    requestExactAlarms: () => {
      scheduler.permissions.canScheduleExactAlarms = true;
      return Promise.resolve();
    },
    display: notification => {
      scheduler.deliver(notification, 'local');
      return Promise.resolve();
    },
    getDisplayed: () =>
      Promise.resolve(
        [...displayedById.values()].map(({id, data, origin}) => ({
          id,
          data: scheduler.keepsPushData || origin !== 'backgroundPush' ? data : {},
        })),
      ),
    scheduleWeekly: (notification, trigger) => {
      stopTriggerById.get(notification.id)?.();
      const stopTrigger = startWeeklyTrigger(clock, trigger, () => scheduler.deliver(notification, 'local'));
      stopTriggerById.set(notification.id, stopTrigger);
      return Promise.resolve();
    },
    getScheduledIds: () => Promise.resolve([...stopTriggerById.keys()]),
    cancelScheduled: id => {
      stopTriggerById.get(id)?.();
      stopTriggerById.delete(id);
      return Promise.resolve();
    },
    onTap: listener => {
      function consumeTap(notification: LocalNotification | null): void {
        if (notification) {
          pendingTap.setState(null, true);
          listener(notification.data);
        }
      }
      consumeTap(pendingTap.getState());
      return pendingTap.subscribe(consumeTap);
    },
    setBackgroundTaskEnabled: isEnabled => {
      scheduler.isBackgroundTaskEnabled = isEnabled;
      return Promise.resolve();
    },
  };
  return scheduler;
}
