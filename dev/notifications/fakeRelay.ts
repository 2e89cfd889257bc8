import type {FakeScheduler} from 'dev/notifications/fakeScheduler';
import type {DeviceServices} from 'services/deviceServices';
import type {LocalNotification} from 'services/notificationScheduler';
import type {PushGateway, PushHandler} from 'services/pushGateway';
import type {Alert} from 'types/alert';
import type {ZoneCodes} from 'types/location';
import {createAlertIndex} from 'weather/alerts/notification/alertIndex';
import {createNotificationContent} from 'weather/alerts/notification/content';
import {planNotifications} from 'weather/alerts/notification/plan';
import type {NotificationRecord} from 'weather/alerts/notification/records';

/** The gateway together with the relay and the push service behind it. */
export interface FakeRelay extends PushGateway {
  /** An `unhealthy` relay accepts subscriptions, but fails the health check and pushes nothing. */
  status: 'healthy' | 'unhealthy' | 'unreachable';
  /** With null, `register` never settles. */
  token: string | null;
  subscriptions: Map<string, readonly ZoneCodes[]>;
  /** The arguments of each `syncMonitored` call, oldest first, including those that failed. */
  syncRequests: {token: string; zones: readonly ZoneCodes[]}[];
  changeToken: (token: string) => void;
  /** Pushes those of `alerts` that are addressed to the device's subscription and that it has not been sent. */
  emitAlerts: (alerts: readonly Alert[]) => Promise<void>;
  /** Discards the record of sent alerts, so that the next `emitAlerts` repeats them as a crashed relay does. */
  clearRecords: () => void;
}

export type FakeRelayHost = Pick<DeviceServices, 'clock' | 'lifecycle' | 'connectivity'>;

export function createFakeRelay({clock, lifecycle, connectivity}: FakeRelayHost, scheduler: FakeScheduler): FakeRelay {
  const tokenListeners = new Set<(token: string) => void>();
  let pushHandler: PushHandler | null = null;
  let records: NotificationRecord[] = [];

  function getStatus(): FakeRelay['status'] {
    return connectivity.isOnline() ? relay.status : 'unreachable';
  }

  async function sendPush(notification: LocalNotification): Promise<void> {
    if (!pushHandler || !lifecycle.isForeground()) {
      scheduler.deliver(notification, 'backgroundPush');
    } else if (await pushHandler(notification.data)) {
      scheduler.deliver(notification, 'foregroundPush');
    }
  }

  const relay: FakeRelay = {
    status: 'healthy',
    token: 'ios:sample-token',
    subscriptions: new Map(),
    syncRequests: [],
    changeToken: token => {
      relay.token = token;
      tokenListeners.forEach(listener => listener(token));
    },
    emitAlerts: async alerts => {
      const monitoredZones = relay.subscriptions.get(relay.token ?? '');
      if (!monitoredZones || getStatus() !== 'healthy') {
        return;
      }
      const now = clock.getTime();
      const plan = planNotifications({alertIndex: createAlertIndex(alerts, now), monitoredZones, records, now});
      records = plan.records;
      for (const notification of plan.notifications) {
        const content = createNotificationContent(notification, now);
        await sendPush({...content, id: content.collapseId});
      }
    },
    clearRecords: () => {
      records = [];
    },

    register: () =>
      new Promise(resolve => {
        if (relay.token !== null) {
          resolve(relay.token);
          // Both platforms report the token to the listeners after each request.
          relay.changeToken(relay.token);
        }
      }),
    syncMonitored: (token, zones) => {
      relay.syncRequests.push({token, zones});
      if (getStatus() === 'unreachable') {
        return Promise.reject(new Error('The relay is unreachable.'));
      }
      if (zones.length > 0) {
        relay.subscriptions.set(token, zones);
      } else {
        relay.subscriptions.delete(token);
      }
      return Promise.resolve();
    },
    checkHealth: () =>
      getStatus() === 'healthy' ? Promise.resolve() : Promise.reject(new Error(`The relay is ${getStatus()}.`)),
    onAlert: handler => {
      pushHandler = handler;
      return () => {
        pushHandler = null;
      };
    },
    onToken: listener => {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
  };
  return relay;
}
