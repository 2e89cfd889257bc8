import {describeError, NotCoveredError} from 'network/errors';
import {fetchDiscussion} from 'network/nws/discussion';
import {fetchForecast} from 'network/nws/forecast';
import {fetchPoint} from 'network/nws/points';
import {getResponseBody, listResponses} from 'tests/recordings/recordedResponses';
import {DENVER_COORDINATES, DENVER_GRID} from 'tests/support/models';
import {createConstantClient, settleWithFakeTimers} from 'tests/support/stubClient';

test('the only recordings left out are the OpenAPI document and endpoints that the app does not call', () => {
  expect(listResponses('other').map(({name}) => name)).toEqual([
    'nws/bundles-2026-10-09/phoenix-az.json#gfs',
    'nws/bundles-2026-10-09/phoenix-az.json#afdList',
    'nws/bundles-2026-10-09/san-juan-pr.json#gfs',
    'nws/bundles-2026-10-09/san-juan-pr.json#afdList',
    'nws/bundles-2026-10-09/utqiagvik-ak.json#gfs',
    'nws/bundles-2026-10-09/utqiagvik-ak.json#afdList',
    'nws/openapi/openapi-3.11.0.json',
    'nws/products/afd-list.json',
  ]);
});

describe('points', () => {
  const parsePoint = body => fetchPoint(createConstantClient(body), DENVER_COORDINATES);

  test.each(listResponses('point'))('$name keeps its zones, office, town and grid cell', async ({body}) => {
    const {county, fireWeatherZone, cwa, gridId, gridX, gridY} = body.properties;
    expect(await parsePoint(body)).toMatchObject({
      area: {
        zones: {county: county?.slice(-6) ?? null, fireZone: fireWeatherZone?.slice(-6) ?? null},
        officeId: cwa,
        nearestTown: expect.any(String),
      },
      grid: gridId ? {gridId, gridX, gridY} : null,
    });
  });

  test.each([
    ['denver', {zones: {forecastZone: 'COZ040', county: 'COC031', fireZone: 'COZ240'}}],
    ['offshore', {zones: {forecastZone: 'PZZ930', county: null, fireZone: null}}],
    ['new-york', {timeZone: 'America/New_York', nearestTown: 'Hoboken, NJ'}],
  ])('the area of %s is %j', async (name, expected) => {
    expect((await parsePoint(getResponseBody('point', name))).area).toMatchObject(expected);
  });
});

describe('discussions', () => {
  test.each(listResponses('discussion'))('$name keeps its whole text', async ({body}) => {
    const discussion = await fetchDiscussion(createConstantClient(body), 'BOU');
    expect(discussion).toMatchObject({issuedAt: body.issuanceTime, text: body.productText});
  });
});

describe('errors', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each(['404-invalid-point', 'toronto'])('%s from a point lookup means not covered', async name => {
    const client = createConstantClient(getResponseBody('error', name), 404);
    await expect(fetchPoint(client, DENVER_COORDINATES)).rejects.toThrow(NotCoveredError);
  });

  test.each(listResponses('error'))('$name from a forecast is described by its status only', async ({status, body}) => {
    const {reason} = await settleWithFakeTimers(fetchForecast(createConstantClient(body, status), DENVER_GRID, 'us'));
    expect(describeError(reason)).toBe(`HTTP ${status}`);
  });
});
