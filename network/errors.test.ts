import {z} from 'zod';

import {describeError, getErrorStatus, NoForecastError, NotCoveredError} from 'network/errors';
import {createStubClient} from 'tests/support/stubClient';

const POINT_URL = 'https://api.weather.gov/points/39.7392,-104.9847';

function createRequestError(reply) {
  const {client} = createStubClient(() => reply);
  return client.get(POINT_URL).catch(error => error);
}

test.each([
  [{status: 404}, 404],
  [{errorCode: 'ETIMEDOUT'}, null],
])('getErrorStatus of a request that failed with %j is %s', async (reply, expected) => {
  expect(getErrorStatus(await createRequestError(reply))).toBe(expected);
});

test('getErrorStatus of an error that is not from a request is null', () => {
  expect(getErrorStatus(new Error('404'))).toBeNull();
});

test.each([
  [{status: 404}, 'HTTP 404'],
  [{errorCode: 'ETIMEDOUT'}, 'ETIMEDOUT'],
])('describeError of a request that failed with %j is "%s"', async (reply, expected) => {
  expect(describeError(await createRequestError(reply))).toBe(expected);
});

test.each([
  ['invalid_type at grid.gridX', z.object({grid: z.object({gridX: z.int()})}).safeParse({grid: {gridX: '63'}}).error],
  ['NotCoveredError', new NotCoveredError()],
  ['NoForecastError', new NoForecastError()],
  ['TypeError', new TypeError(`Invalid URL: ${POINT_URL}`)],
  ['Unknown error', POINT_URL],
])('describeError gives "%s" and no message or value', (expected, error) => {
  expect(describeError(error)).toBe(expected);
});
