import {z} from 'zod';

import {describeError, isNotFoundError, NoForecastError, NotCoveredError} from 'network/errors';
import {createStubClient} from 'tests/support/stubClient';

const POINT_URL = 'https://api.weather.gov/points/39.7392,-104.9847';

function createRequestError(reply) {
  const {client} = createStubClient(() => reply);
  return client.get(POINT_URL).catch(error => error);
}

test.each([
  [{status: 404}, true],
  [{status: 400}, false],
  [{errorCode: 'ETIMEDOUT'}, false],
])('isNotFoundError of a request that failed with %j is %s', async (reply, expected) => {
  expect(isNotFoundError(await createRequestError(reply))).toBe(expected);
});

test('isNotFoundError of an error that is not from a request is false', () => {
  expect(isNotFoundError(new Error('404'))).toBe(false);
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
