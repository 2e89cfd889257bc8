import fc from 'fast-check';

import {describeIssues} from 'relay/errors';
import {subscriptionRequestSchema} from 'relay/http/subscriptionRequest';
import {TULSA_ZONES} from 'tests/support/alerts';

function getErrorMessage(overrides) {
  const {error} = subscriptionRequestSchema.safeParse({token: 'ios:0a1b', zones: [TULSA_ZONES], ...overrides});
  return error ? describeIssues(error) : null;
}

test.each([
  ['11 entries', {zones: Array(11).fill(TULSA_ZONES)}],
  ['a null county and fire zone', {zones: [{forecastZone: 'LMZ741', county: null, fireZone: null}]}],
  ['an FCM token', {token: 'android:dK3x_9-Qw:APA91bZy'}],
])('a request with %s is valid', (_description, overrides) => {
  expect(getErrorMessage(overrides)).toBeNull();
});

test.each([
  [{zones: Array(12).fill(null)}, 'zones: Too big: expected array to have <=11 items'],
  [{lat: 36.15}, 'body: Unrecognized key: "lat"'],
  [{zones: [{...TULSA_ZONES, name: 'Home'}]}, 'zones[0]: Unrecognized key: "name"'],
  [{zones: [{...TULSA_ZONES, county: 'OKZ060'}]}, 'zones[0].county: Expected a county code such as COC031'],
  [{zones: [{...TULSA_ZONES, fireZone: 'OKZ260\n'}]}, 'zones[0].fireZone: Expected a zone code such as COZ040'],
])('the error of invalid request %# names the field', (overrides, expectedMessage) => {
  expect(getErrorMessage(overrides)).toBe(expectedMessage);
});

test.each([
  ['no platform', '0a1b'],
  ['an unknown platform', 'web:0a1b'],
  ['nothing after the platform', 'android:'],
  ['a path', 'ios:../0a1b'],
  ['a line break', 'ios:0a1b\n'],
  ['a lone surrogate', 'ios:\ud800'],
  ['1025 characters', `ios:${'a'.repeat(1025)}`],
  ['another type', 7],
])('a token with %s is refused', (_description, token) => {
  expect(getErrorMessage({token})).toMatch(/^token: /);
});

test('an accepted token needs no escaping in a URL path', () => {
  const property = fc.property(fc.string({unit: 'binary-ascii', maxLength: 3}), text => {
    fc.pre(getErrorMessage({token: `ios:${text}`}) === null);
    expect(encodeURIComponent(text).replaceAll('%3A', ':')).toBe(text);
  });

  fc.assert(property, {seed: 1, numRuns: 300});
});
