import type {Clock, Connectivity, DeviceServices, Lifecycle} from 'services/deviceServices';

export type FakeNotificationServices = Pick<DeviceServices, 'notifications' | 'pushGateway'>;

export function createFakeNotificationServices(_device: {
  clock: Clock;
  lifecycle: Lifecycle;
  connectivity: Connectivity;
}): FakeNotificationServices {
  return {notifications: {getPermission: () => Promise.resolve('granted')}, pushGateway: null};
}
