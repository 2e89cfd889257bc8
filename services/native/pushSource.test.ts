import {addPushTokenListener, getDevicePushTokenAsync, setNotificationHandler} from 'expo-notifications';

import {nativePushSource} from 'services/native/pushSource';

jest.mock('expo-notifications', () => ({
  addPushTokenListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function receiveNotification(trigger) {
  return setNotificationHandler.mock.lastCall[0].handleNotification({
    request: {trigger, content: {data: {key: 'value'}}},
  });
}

test('a requested token is prefixed with its platform', async () => {
  getDevicePushTokenAsync.mockResolvedValue({type: 'ios', data: '0a1b'});

  expect(await nativePushSource.getToken()).toBe('ios:0a1b');
});

test('a changed token is prefixed with its platform', () => {
  const listener = jest.fn();
  nativePushSource.onToken(listener);

  addPushTokenListener.mock.lastCall[0]({type: 'android', data: 'abc:def'});

  expect(listener).toHaveBeenCalledWith('android:abc:def');
});

test.each([true, false])('the banner, list entry and sound of a push follow the handler’s result %s', async result => {
  const handler = jest.fn().mockResolvedValue(result);
  nativePushSource.onPush(handler);

  const behavior = await receiveNotification({type: 'push'});

  expect(handler).toHaveBeenCalledWith({key: 'value'});
  expect(behavior).toEqual({
    shouldShowBanner: result,
    shouldShowList: result,
    shouldPlaySound: result,
    shouldSetBadge: false,
  });
});

test.each([null, undefined, {type: 'channel'}, {type: 'weekly'}])(
  'a local notification with trigger %j is never suppressed',
  async trigger => {
    nativePushSource.onPush(async () => false);

    expect((await receiveNotification(trigger)).shouldShowBanner).toBe(true);
  },
);

test('a push is displayed after the handler has been removed', async () => {
  const removeHandler = nativePushSource.onPush(async () => false);

  removeHandler();

  expect((await receiveNotification({type: 'push'})).shouldShowBanner).toBe(true);
});
