import {parsePushResponse} from 'relay/gorush/response';

/** The batch has subscription 1 with `deviceToken`, and subscription 2, which never fails by itself. */
function parseLogEntry(entry, deviceToken = '0a1b') {
  const recipients = [
    {subscriptionId: '1', deviceToken},
    {subscriptionId: '2', deviceToken: '2c3d4e'},
  ];
  return parsePushResponse({counts: 2, logs: [{token: deviceToken, error: 'Unregistered', ...entry}]}, recipients);
}

test.each([
  ['Unregistered', 'unregistered'],
  ['ExpiredToken', 'unregistered'],
  ['NotRegistered', 'unregistered'],
  ['Requested entity was not found.', 'unregistered'],
  ['The registration token is not a valid FCM registration token', 'unregistered'],
  ['BadDeviceToken', 'mismatched'],
  ['DeviceTokenNotForTopic', 'mismatched'],
  ['SenderId mismatch', 'mismatched'],
  ['Quota exceeded.', 'throttled'],
  ['ExpiredProviderToken', 'transient'],
  ['max capacity reached', 'transient'],
  ['', 'transient'],
])('the error %j is %s', (error, expectedKind) => {
  expect(parseLogEntry({error})).toEqual([{subscriptionId: '1', kind: expectedKind, reason: error}]);
});

test.each([
  ['0123456789middleabcdefghij', '**********middle**********'],
  ['0123456789-0123456789-abcdefghij', '**********-**********-**********'],
  ['0a1b', '****'],
])('the token %s is recognized as %s', (deviceToken, maskedToken) => {
  expect(parseLogEntry({token: maskedToken}, deviceToken)).toMatchObject([{subscriptionId: '1'}]);
});

test('a failure that names no token fails the whole batch', () => {
  expect(parseLogEntry({token: ''}).map(({kind}) => kind)).toEqual(['batchRejected', 'batchRejected']);
});
