import fc from 'fast-check';

import {COUNTIES} from 'dev/providers/geography/counties';
import {WEATHER_PROFILE_NAMES} from 'dev/providers/model/profiles';
import {fetchPointAlerts, fetchZoneAlerts} from 'network/nws/alerts';
import {fetchDiscussion} from 'network/nws/discussion';
import {fetchForecast} from 'network/nws/forecast';
import {fetchGridForecast} from 'network/nws/gridForecast';
import {fetchHourlyForecast} from 'network/nws/hourlyForecast';
import {fetchObservation} from 'network/nws/observation';
import {fetchPoint} from 'network/nws/points';
import {fetchStations} from 'network/nws/stations';
import {fetchAirQuality} from 'network/openMeteo/airQuality';
import {TULSA_COORDINATES} from 'tests/support/alerts';
import {DENVER_COORDINATES} from 'tests/support/models';
import {createProviderClient} from 'tests/support/providerClient';
import {logger} from 'utils/logger';
import {DAY_MS, HOUR_MS} from 'utils/time';

async function fetchSources({client}, coordinates = TULSA_COORDINATES) {
  const {area, grid} = await fetchPoint(client, coordinates);
  const [station] = await fetchStations(client, grid, coordinates);
  return {
    periods: await fetchForecast(client, grid, 'us'),
    siPeriods: await fetchForecast(client, grid, 'si'),
    hourly: await fetchHourlyForecast(client, grid),
    layers: await fetchGridForecast(client, grid),
    observation: await fetchObservation(client, station),
    pointAlerts: await fetchPointAlerts(client, coordinates),
    zoneAlerts: await fetchZoneAlerts(client, [area.zones]),
    discussion: await fetchDiscussion(client, area.officeId),
    airQuality: await fetchAirQuality(client, coordinates),
  };
}

function expectNothingSkipped({periods, hourly, observation, airQuality, discussion}) {
  const {windGustKmh, ...requiredReadings} = observation;
  expect([periods.length, hourly.length, airQuality.hourly.length]).toEqual([14, 156, 48]);
  expect(JSON.stringify([periods, hourly, requiredReadings, airQuality, discussion])).not.toMatch(/null|NaN|undefined/);
  expect(logger.warn).not.toHaveBeenCalled();
}

function getTotalMm(intervals) {
  return intervals.reduce((totalMm, {value}) => totalMm + value, 0);
}

test.each(WEATHER_PROFILE_NAMES)('%s passes through the real fetch functions with nothing skipped', async name => {
  expectNothingSkipped(await fetchSources(createProviderClient(name)));
});

test('every source is complete in any county, from any start time and up to 40 days later', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...WEATHER_PROFILE_NAMES),
    fc.constantFrom(...COUNTIES.filter(({state}) => state !== 'AS').map(({vertices}) => vertices[0])),
    fc.date({min: new Date('2026-01-01'), max: new Date('2028-01-01'), noInvalidDate: true}),
    fc.nat(40 * 24),
    async (name, coordinates, startDate, elapsedHours) => {
      const context = createProviderClient(name, startDate.toISOString());
      context.device.now += elapsedHours * HOUR_MS;
      expectNothingSkipped(await fetchSources(context, coordinates));
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 15});
});

test('the forecast for an hour does not change as the clock advances', async () => {
  const context = createProviderClient('severeStorms');
  const earlier = await fetchSources(context);
  context.device.now += 2 * DAY_MS;
  expect((await fetchSources(context)).hourly.slice(0, 108)).toEqual(earlier.hourly.slice(48));
});

describe('periods', () => {
  test.each([
    ['02:30', ['Overnight', 'Tuesday', 'Tuesday Night']],
    ['06:00', ['Today', 'Tonight', 'Wednesday']],
    ['12:00', ['This Afternoon', 'Tonight', 'Wednesday']],
    ['18:00', ['Tonight', 'Wednesday', 'Wednesday Night']],
  ])('at %s the names begin with %j', async (time, expected) => {
    const {periods} = await fetchSources(createProviderClient('fair', `2026-05-19T${time}:00-05:00`));
    expect(periods.slice(0, 3).map(({name}) => name)).toEqual(expected);
  });

  test.each([
    ['2026-11-01T00:30:00-05:00', ['00:00:00-05:00', '01:00:00-05:00', '01:00:00-06:00', '02:00:00-06:00']],
    ['2026-03-08T00:30:00-06:00', ['00:00:00-06:00', '01:00:00-06:00', '03:00:00-05:00', '04:00:00-05:00']],
  ])('the hours after %s follow the change of the UTC offset', async (startTime, expected) => {
    const {hourly} = await fetchSources(createProviderClient('fair', startTime));
    expect(hourly.slice(0, 4).map(hour => hour.startTime.slice(11))).toEqual(expected);
  });

  test('units=si converts the narrative', async () => {
    const {siPeriods} = await fetchSources(createProviderClient());
    expect(siPeriods[0].detailedText).toBe('Mostly sunny, with a high near 23. South wind around 13 km/h.');
  });
});

describe('profiles', () => {
  test('severeStorms makes storms likely from 2 to 7 hours after the start', async () => {
    const {hourly} = await fetchSources(createProviderClient('severeStorms'));
    expect(hourly.slice(0, 9).map(hour => hour.precipPct)).toEqual([3, 20, 60, 75, 80, 80, 75, 60, 20]);
  });

  test('winterStorm has snow and ice amounts', async () => {
    const {layers} = await fetchSources(createProviderClient('winterStorm'));
    expect(getTotalMm(layers.snowMm.slice(0, 8))).toBeCloseTo(259, 0);
    expect(getTotalMm(layers.iceMm)).toBeCloseTo(5.3, 1);
  });

  test.each(['03:00', '15:00', '21:00'])('winterStorm starts at 20 °F and 15 mph at %s', async time => {
    const {hourly} = await fetchSources(createProviderClient('winterStorm', `2026-01-14T${time}:00-06:00`));
    expect(hourly[0]).toMatchObject({tempF: 20, windMph: 15, shortText: 'Snow'});
  });

  test('extremeCold starts at -40°', async () => {
    expect((await fetchSources(createProviderClient('extremeCold'))).observation.tempC).toBe(-40);
  });

  test('heatAndSmoke reaches 120 °F in unhealthy air', async () => {
    const {periods, airQuality} = await fetchSources(createProviderClient('heatAndSmoke'));
    expect([periods[0].tempF, airQuality.usAqi, airQuality.mainPollutant]).toEqual([120, 166, 'pm2_5']);
  });

  test('rain has the longest forecast text', async () => {
    const {periods} = await fetchSources(createProviderClient('rain'));
    expect(periods[4].shortText).toBe('Slight Chance Showers And Thunderstorms then Mostly Sunny');
  });

  test.each([
    ['Tulsa', 'Partly Cloudy', 4, TULSA_COORDINATES],
    ['Denver', 'Partly Cloudy', 0, DENVER_COORDINATES],
    ['Fairbanks', 'Light Snow', 1, {lat: 64.8378, lon: -147.7164}],
    ['Phoenix', 'Smoke', 2, {lat: 33.4484, lon: -112.074}],
    ['Seattle', 'Rain', 0, {lat: 47.6062, lon: -122.3321}],
  ])('in mixed, %s reports %s and has %d point alerts', async (_, text, alertCount, coordinates) => {
    const {observation, pointAlerts} = await fetchSources(createProviderClient('mixed'), coordinates);
    expect([observation.text, pointAlerts.length]).toEqual([text, alertCount]);
  });
});

test.each([
  [{tempF: 32}, {tempC: 0}],
  [{tempF: null}, {tempC: null, dewpointC: null}],
  [
    {tempF: 68, humidityPct: 100},
    {humidityPct: 100, dewpointC: 20},
  ],
  [{windMph: 15}, {windKmh: 24.14, windGustKmh: null}],
  [{ageMinutes: 180}, {observedAt: '2026-05-19T15:41:00+00:00'}],
  [{text: null}, {text: '', condition: null}],
])('setObservation(%j) gives %j', async (overrides, expected) => {
  const context = createProviderClient('severeStorms');
  context.providers.setObservation(overrides);
  expect((await fetchSources(context)).observation).toMatchObject(expected);
});
