import {createFakeRelay, type FakeRelay, type FakeRelayHost} from 'dev/notifications/fakeRelay';
import {createFakeScheduler, type FakeScheduler} from 'dev/notifications/fakeScheduler';
import type {PushGateway} from 'services/pushGateway';

export interface FakeNotificationServices {
  notifications: FakeScheduler;
  relay: FakeRelay;
  /** `relay`, until a scenario sets it to null for a build without a relay address. */
  pushGateway: PushGateway | null;
}

export function createFakeNotificationServices(host: FakeRelayHost): FakeNotificationServices {
  const notifications = createFakeScheduler(host.clock);
  const relay = createFakeRelay(host, notifications);
  return {notifications, relay, pushGateway: relay};
}
