import {ZodError} from 'zod';

import {fetchAirQuality} from 'network/openMeteo/airQuality';
import {DENVER_COORDINATES} from 'tests/support/models';
import {AIR_QUALITY_EPOCH_SECONDS, createAirQualityBody} from 'tests/support/responseBodies';
import {createConstantClient} from 'tests/support/stubClient';

function fetchAirQualityWith(overrides) {
  return fetchAirQuality(createConstantClient(createAirQualityBody(overrides)), DENVER_COORDINATES);
}

test('a response is converted to the model', async () => {
  expect(await fetchAirQualityWith({})).toEqual({
    time: '2026-05-19T19:00:00.000Z',
    usAqi: 42,
    pm25: 6.1,
    uvIndex: 7.5,
    mainPollutant: 'ozone',
    hourly: [
      {time: '2026-05-19T19:00:00.000Z', usAqi: 42, uvIndex: 7.5},
      {time: '2026-05-19T20:00:00.000Z', usAqi: 45, uvIndex: 6},
    ],
  });
});

test.each([
  ['zero is a value', {us_aqi: 0, pm2_5: 0, uv_index: 0}, {usAqi: 0, pm25: 0, uvIndex: 0}],
  ['null PM2.5 and UV stay null', {pm2_5: null, uv_index: null}, {pm25: null, uvIndex: null}],
  ['the AQI can exceed 500', {us_aqi: 612}, {usAqi: 612}],
  ['the largest sub-index gives the main pollutant', {us_aqi: 160, us_aqi_pm10: 160}, {mainPollutant: 'pm10'}],
  ['null sub-indices give no main pollutant', {us_aqi_pm2_5: null, us_aqi_ozone: null}, {mainPollutant: null}],
])('%s', async (_rule, current, expected) => {
  expect(await fetchAirQualityWith({current})).toMatchObject(expected);
});

test('a null current AQI is rejected', async () => {
  await expect(fetchAirQualityWith({current: {us_aqi: null}})).rejects.toThrow(ZodError);
});

test('an hour with a null AQI is omitted', async () => {
  const {hourly} = await fetchAirQualityWith({hourly: {us_aqi: [null, 45]}});
  expect(hourly).toEqual([{time: '2026-05-19T20:00:00.000Z', usAqi: 45, uvIndex: 6}]);
});

test('the forecast has the 48 hours from the current hour onward', async () => {
  const time = Array.from({length: 72}, (_, index) => AIR_QUALITY_EPOCH_SECONDS + (index - 19) * 3600);
  const {hourly} = await fetchAirQualityWith({hourly: {time, us_aqi: time.map(() => 40)}});
  expect([hourly[0].time, hourly.at(-1).time]).toEqual(['2026-05-19T19:00:00.000Z', '2026-05-21T18:00:00.000Z']);
});
