import {registerRootComponent} from 'expo';

import {issueAlerts} from 'dev/notifications/issueAlerts';
import {tornadoWarning} from 'dev/providers/alerts/templates';
import {defineBackgroundTask} from 'services/native/backgroundTask';
import {createNativeServices} from 'services/native/deviceServices';
import {createMonitoringDevice, getDeliveredTitles} from 'tests/support/notifications';

jest.mock('expo', () => ({registerRootComponent: jest.fn()}));
jest.mock('expo-splash-screen', () => ({preventAutoHideAsync: jest.fn()}));
jest.mock('App', () => ({App: 'App'}));
jest.mock('services/native/backgroundTask', () => ({defineBackgroundTask: jest.fn()}));
jest.mock('services/native/deviceServices', () => ({
  createNativeServices: jest.fn(),
  createNativeViews: jest.fn(),
  createRequestHeaders: jest.fn(),
}));

let device;

beforeAll(async () => {
  device = await createMonitoringDevice({hasRelay: false});
  createNativeServices.mockReturnValue(device);
  jest.requireActual('./index');
});

test('loading the entry defines a background task that notifies without a render', async () => {
  await issueAlerts(device, [tornadoWarning]);
  const [runTask] = defineBackgroundTask.mock.lastCall;

  await runTask();

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('the screens get the same services object as the task, and so the same runtime', () => {
  const [Root] = registerRootComponent.mock.lastCall;

  expect(Root().props.services).toBe(device);
});
