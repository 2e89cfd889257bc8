import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {createNativeNotificationScheduler} from 'services/native/notificationScheduler';

// jest-expo imitates Expo Go, in which the library prints a warning on import.
jest.mock('expo', () => ({...jest.requireActual('expo'), isRunningInExpoGo: () => false}));
jest.mock('expo-notifications');

const {AndroidImportance} = Notifications;
const WARNING = {
  id: 'alert-1',
  title: 'Tornado Warning',
  body: 'Tulsa, OK',
  data: {key: 'value'},
  channelId: 'warnings',
  isTimeSensitive: true,
};

function createScheduler(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeNotificationScheduler();
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'granted', granted: true, canAskAgain: true});
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({granted: true});
  Notifications.getNotificationChannelsAsync.mockResolvedValue([]);
});

test('Android gets one channel per alert category and one for briefings', () => {
  createScheduler('android');

  expect(
    Notifications.setNotificationChannelAsync.mock.calls.map(([id, {importance}]) => [
      id,
      AndroidImportance[importance],
    ]),
  ).toEqual([
    ['warnings', 'HIGH'],
    ['watches', 'HIGH'],
    ['advisories', 'DEFAULT'],
    ['outlooks', 'LOW'],
    ['other-alerts', 'DEFAULT'],
    ['briefings', 'DEFAULT'],
  ]);
});

test('a warning is displayed at once, with sound, in its channel and as time-sensitive', async () => {
  await createScheduler().display(WARNING);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: {
      title: 'Tornado Warning',
      body: 'Tulsa, OK',
      data: {key: 'value'},
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {channelId: 'warnings'},
  });
});

test('a warning is displayed although the channels could not be created', async () => {
  Notifications.setNotificationChannelAsync.mockRejectedValue(new Error('Native call failed'));

  await createScheduler('android').display(WARNING);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('Sunday is weekday 1 of the library', async () => {
  await createScheduler().scheduleWeekly({...WARNING, channelId: 'briefings'}, {weekday: 0, hour: 6, minute: 45});

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    type: 'weekly',
    channelId: 'briefings',
    weekday: 1,
    hour: 6,
    minute: 45,
  });
});

test.each([
  [{status: 'granted', granted: true, canAskAgain: true}, 'granted'],
  [{status: 'undetermined', granted: false, canAskAgain: true}, 'undetermined'],
  [{status: 'denied', granted: false, canAskAgain: true}, 'undetermined'],
  [{status: 'denied', granted: false, canAskAgain: false}, 'denied'],
  [{status: 'denied', granted: true, canAskAgain: true}, 'denied'],
])('the permission response %j is %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect((await createScheduler().getPermissions()).status).toBe(expectedStatus);
});

test('the permissions on Android include disabled channels and exact alarms', async () => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({granted: false});
  Notifications.getNotificationChannelsAsync.mockResolvedValue([
    {id: 'warnings', importance: AndroidImportance.NONE},
    {id: 'outlooks', importance: AndroidImportance.LOW},
  ]);

  expect(await createScheduler('android').getPermissions()).toEqual({
    status: 'granted',
    disabledChannelIds: ['warnings'],
    canScheduleExactAlarms: false,
  });
});

test.each(['alert-1x2y', 'expo-notifications://foreign_notifications?tag=alert-1x2y&id=0'])(
  'the displayed notification %s has the id alert-1x2y',
  async identifier => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([{request: {identifier, content: {data: {}}}}]);

    expect(await createScheduler().getDisplayed()).toEqual([{id: 'alert-1x2y', data: {}}]);
  },
);

test('a launch tap that also arrives as an event is reported once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {request: {content: {data: {key: 'value'}}}},
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  createScheduler().onTap(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]();

  expect(listener.mock.calls).toEqual([[{key: 'value'}]]);
});

test('a tap in the running app is reported', () => {
  const listener = jest.fn();
  createScheduler().onTap(listener);

  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {request: {content: {data: {key: 'value'}}}},
  });
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]();

  expect(listener.mock.calls).toEqual([[{key: 'value'}]]);
});
