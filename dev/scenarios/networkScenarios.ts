import type {FakeDevice} from 'dev/device/fakeDevice';
import {type Endpoint, ENDPOINTS} from 'dev/providers/routes';
import {defineScenario, SAMPLE_PLACE_IDS, type Scenario} from 'dev/scenarios/setUp';
import {DAY_MS, MINUTE_MS} from 'utils/time';

/** Returns a scenario in which `endpoints` answer 503 and nothing is cached. */
export function defineFailure(...endpoints: Endpoint[]): Scenario {
  return defineScenario(`503 from ${endpoints.join(' and ')}`, {weather: 'overcast'}, ({providers}) =>
    endpoints.forEach(endpoint => providers.setFault(endpoint, '503')),
  );
}

function ageCache({clock}: FakeDevice): void {
  clock.advanceTime(25 * MINUTE_MS);
}

export const NETWORK_SCENARIOS = {
  slow: defineScenario('2 s per request', {weather: 'severeStorms'}, ({providers}) => providers.setLatency(2000)),
  loading: defineScenario('No request is answered', {}, ({providers}) => providers.setLatency(Infinity)),
  reopen: defineScenario('One location, 25 min after a refresh', {placeIds: ['tulsa'], isCached: true}, ageCache),
  'reopen-ten': defineScenario(
    '10 locations, 25 min after a refresh',
    {placeIds: SAMPLE_PLACE_IDS, isCached: true},
    ageCache,
  ),
  offline: defineScenario('Offline, 25 min after a refresh', {weather: 'severeStorms', isCached: true}, device => {
    ageCache(device);
    device.setOnline(false);
  }),
  'offline-old-cache': defineScenario('Offline for 3 days', {weather: 'severeStorms', isCached: true}, device => {
    device.clock.advanceTime(3 * DAY_MS);
    device.setOnline(false);
  }),
  'offline-no-cache': defineScenario('Offline, with nothing cached', {}, device => device.setOnline(false)),
  outage: defineScenario('503 from every endpoint, 25 min after a refresh', {isCached: true}, device => {
    ageCache(device);
    ENDPOINTS.forEach(endpoint => device.providers.setFault(endpoint, '503'));
  }),
  'points-failure': defineScenario('503 from points, at the current location', {placeIds: []}, ({providers}) =>
    providers.setFault('points', '503'),
  ),
  'forecast-failure': defineFailure('forecast'),
  'hourly-failure': defineFailure('hourly'),
  'amounts-failure': defineFailure('gridForecast'),
  'observation-failure': defineFailure('observation'),
  'alerts-failure': defineFailure('pointAlerts', 'zoneAlerts'),
  'air-quality-failure': defineFailure('airQuality'),
  'discussion-failure': defineFailure('discussion'),
  'stale-stations': defineScenario('No station has reported for 5 h', {}, ({providers}) =>
    providers.setObservation({ageMinutes: 300}),
  ),
};
