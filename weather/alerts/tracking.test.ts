import {
  createEvacuation,
  createWarning,
  createWarningUpdate,
  CREEK_ZONES,
  getTime,
  getTimestamp,
  NOW,
  TULSA_ZONES,
} from 'tests/support/alerts';
import {trackAlert} from 'weather/alerts/tracking';

/** By default the warning was sent at 13:30 and opened at 13:40, and the check of 13:41 lists nothing. */
function trackWarning({active = [], ...overrides} = {}) {
  return trackAlert({
    knownAlert: createWarning(),
    wasListed: false,
    lists: {active, elsewhere: [], lastKnown: []},
    zones: TULSA_ZONES,
    checkedAt: NOW,
    openedAt: getTime('13:40'),
    now: NOW,
    ...overrides,
  });
}

test('an update replaces the open message', () => {
  expect(trackWarning({active: [createWarningUpdate()]})).toMatchObject({alert: {id: 'update'}, status: 'inEffect'});
});

test('a cached earlier message does not replace the update that was opened', () => {
  expect(trackWarning({knownAlert: createWarningUpdate(), active: [createWarning()]}).alert.id).toBe('update');
});

test('a correction from the same minute replaces the message that it references', () => {
  expect(trackWarning({active: [createWarningUpdate({sent: getTimestamp('13:30')})]}).alert.id).toBe('update');
});

test('the message of the same event for another county is not an update', () => {
  const knownAlert = createWarning({id: 'creek', counties: ['OKC037']});
  expect(trackWarning({knownAlert, active: [createWarning()]}).alert.id).toBe('creek');
});

test('an alert has ended at its end time', () => {
  expect(trackWarning({now: getTime('14:15')}).status).toBe('ended');
});

test('an extension keeps an alert in effect past its first end time', () => {
  const extension = createWarningUpdate({ends: getTimestamp('15:00')});
  expect(trackWarning({active: [extension], now: getTime('14:20')}).status).toBe('inEffect');
});

test('an alert is withdrawn when a later check of its county omits it', () => {
  expect(trackWarning().status).toBe('withdrawn');
});

test.each([
  ['no check', {checkedAt: null}],
  ['a check before it was sent', {checkedAt: getTime('13:29'), openedAt: getTime('13:28')}],
  ['a check 3 min after it was sent', {checkedAt: getTime('13:33'), openedAt: getTime('13:31')}],
  ['a check before it was opened', {checkedAt: getTime('13:39')}],
])('an unlisted alert stays in effect after %s', (_name, overrides) => {
  expect(trackWarning(overrides).status).toBe('inEffect');
});

test.each([
  ['the lists belong to another county', {zones: CREEK_ZONES}],
  ['the location has no zones', {zones: null}],
  ['a civil message was never listed', {knownAlert: createEvacuation()}],
])('an alert is untracked when %s', (_name, overrides) => {
  expect(trackWarning(overrides).status).toBe('untracked');
});

test('a civil message that leaves the lists is withdrawn', () => {
  expect(trackWarning({knownAlert: createEvacuation(), wasListed: true}).status).toBe('withdrawn');
});
