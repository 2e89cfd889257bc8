import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {RETRY_DURATION_MS} from 'tests/support/faults';
import {listUnavailableCards, queryDayRows} from 'tests/support/homeQueries';
import {advanceTimers, createDevice, renderApp, renderScenario} from 'tests/support/renderApp';
import {pressControl, pullToRefresh} from 'tests/support/userActions';
import * as comfort from 'weather/comfort';

const OBSERVATION_CARDS = ['current conditions', 'comfort'];
const CARDS_BY_ENDPOINT = {
  points: ['hourly forecast', '7-day forecast', ...OBSERVATION_CARDS, 'sun and moon'],
  forecast: ['7-day forecast'],
  hourly: ['hourly forecast'],
  stations: OBSERVATION_CARDS,
  observation: OBSERVATION_CARDS,
  airQuality: ['air quality'],
  gridForecast: [],
  discussion: [],
  pointAlerts: [],
  zoneAlerts: [],
};
const ENDPOINTS = Object.keys(CARDS_BY_ENDPOINT);
const TOAST_TEXT = 'Some weather could not be refreshed.';

async function renderWithFault(endpoint, fault) {
  const device = await createDevice('overcast');
  device.providers.setWeather('severeStorms');
  device.providers.setFault(endpoint, fault);
  await renderApp(device);
  await advanceTimers(RETRY_DURATION_MS);
  return device;
}

afterEach(() => jest.restoreAllMocks());

test.each(Object.entries(CARDS_BY_ENDPOINT))(
  'without a cache, a 503 from %s fails the cards %j',
  async (endpoint, expected) => {
    await renderWithFault(endpoint, '503');

    expect(listUnavailableCards()).toEqual(expected);
  },
);

test.each(ENDPOINTS)('null values from %s display no NaN, undefined or false zero', async endpoint => {
  await renderWithFault(endpoint, 'nulls');

  expect(screen.queryAllByText(/NaN|undefined|null|Something went wrong|(^|\s)(0|32)°/)).toEqual([]);
});

test.each(['503', 'timeout', 'truncatedJson'])('with a cache, %s from every endpoint keeps every card', async fault => {
  const device = await renderScenario('fair');
  ENDPOINTS.forEach(endpoint => device.providers.setFault(endpoint, fault));

  await pullToRefresh();
  await advanceTimers(RETRY_DURATION_MS);

  expect(listUnavailableCards()).toEqual([]);
  expect(queryDayRows()).toHaveLength(7);
});

test('a refresh in which every request fails shows one toast', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderScenario('outage');
  await advanceTimers(2000);

  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[TOAST_TEXT]]);
});

test('after a failed refresh Home says when it was updated', async () => {
  await renderScenario('outage');
  await advanceTimers(RETRY_DURATION_MS);

  expect(screen.getByText('Can’t refresh — updated 1:41 PM')).toBeOnTheScreen();
});

test('Retry loads a failed card', async () => {
  const device = await renderWithFault('forecast', '503');
  device.providers.setFault('forecast', null);

  await pressControl('Retry 7-day forecast');

  expect(queryDayRows()).toHaveLength(7);
});

test('a render error fails its own card only', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(comfort, 'getComfort').mockImplementation(() => {
    throw new Error('Injected render error');
  });

  await renderScenario('fair');

  expect(listUnavailableCards()).toEqual(['comfort']);
  expect(queryDayRows()).toHaveLength(7);
});
