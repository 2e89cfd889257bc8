import {fetchAirQuality} from 'network/openMeteo/airQuality';
import {getResponseBody, listResponses} from 'tests/recordings/recordedResponses';
import {DENVER_COORDINATES} from 'tests/support/models';
import {createConstantClient} from 'tests/support/stubClient';
import {airQualitySchema} from 'types/airQuality';

/** The Florida and Netherlands responses were requested in local time. The app requests `timeformat=unixtime`. */
function convertToUnixTime({current, hourly, utc_offset_seconds: utcOffsetSeconds}) {
  const convertTime = time => (typeof time === 'number' ? time : Date.parse(`${time}Z`) / 1000 - utcOffsetSeconds);
  return {
    current: {...current, time: convertTime(current.time)},
    hourly: {...hourly, time: hourly.time.map(convertTime)},
  };
}

function parseAirQuality(body) {
  return fetchAirQuality(createConstantClient({...body, ...convertToUnixTime(body)}), DENVER_COORDINATES);
}

test.each(listResponses('airQuality'))('$name keeps every AQI value of the next 48 h', async ({body}) => {
  const expected = body.hourly.us_aqi.filter((_, index) => body.hourly.time[index] >= body.current.time).slice(0, 48);
  const {hourly} = airQualitySchema.parse(await parseAirQuality(body));
  expect(hourly.map(hour => hour.usAqi)).toEqual(expected);
});

test.each([
  ['durham', {time: '2026-09-24T18:00:00.000Z', usAqi: 32, pm25: null, uvIndex: 1.8, mainPollutant: 'ozone'}],
  ['florida', {usAqi: 30, pm25: 3.1, uvIndex: null, mainPollutant: 'ozone'}],
  ['netherlands', {usAqi: 65, pm25: 22.1, uvIndex: 2.1, mainPollutant: 'pm2_5'}],
  ['phoenix', {time: '2026-10-09T02:00:00.000Z', usAqi: 55, pm25: null, mainPollutant: null}],
])('the air quality of %s is %j', async (name, expected) => {
  expect(await parseAirQuality(getResponseBody('airQuality', name))).toMatchObject(expected);
});
