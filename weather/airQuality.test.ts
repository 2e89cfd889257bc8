import {getTimeAtHour, getTimestampAtHour} from 'tests/support/forecastSeries';
import {getAirQualityHours, getAirQualityReading, getAqiCategory, getUvCategory} from 'weather/airQuality';

const airQuality = {
  time: getTimestampAtHour(0),
  usAqi: 42,
  pm25: 9.8,
  uvIndex: 0,
  mainPollutant: 'ozone',
  hourly: Array.from({length: 72}, (_, hour) => ({time: getTimestampAtHour(hour), usAqi: 100 + hour, uvIndex: 5})),
};

test.each([
  ['Good', 0, 50, 0],
  ['Moderate', 51, 100, 1],
  ['Unhealthy for sensitive groups', 101, 150, 2],
  ['Unhealthy', 151, 200, 3],
  ['Very unhealthy', 201, 300, 4],
  ['Hazardous', 301, 900, 5],
])('%s covers the AQI from %d to %d', (label, min, max, index) => {
  expect([min, max].map(getAqiCategory)).toMatchObject([
    {label, index},
    {label, index},
  ]);
});

test.each([
  [0, 0],
  [75, 0.25],
  [250, 0.75],
  [900, 1],
])('an AQI of %d has position %d', (usAqi, expected) => {
  expect(getAqiCategory(usAqi).position).toBeCloseTo(expected);
});

test.each([
  [0, 'Low'],
  [2.4, 'Low'],
  [2.5, 'Moderate'],
  [6, 'High'],
  [8, 'Very high'],
  [11, 'Extreme'],
])('a UV index of %d is %s', (uvIndex, expected) => {
  expect(getUvCategory(uvIndex).label).toBe(expected);
});

test('a reading under 2 h old is current', () => {
  expect(getAirQualityReading(airQuality, getTimeAtHour(1.9))).toMatchObject({usAqi: 42, pm25: 9.8, isForecast: false});
});

test("an older reading is replaced by the current hour's forecast", () => {
  expect(getAirQualityReading(airQuality, getTimeAtHour(14.5))).toEqual({
    time: getTimestampAtHour(14),
    usAqi: 114,
    pm25: null,
    uvIndex: 5,
    mainPollutant: null,
    isForecast: true,
  });
});

test('there is no reading after the forecast ends', () => {
  expect(getAirQualityReading(airQuality, getTimeAtHour(72))).toBeNull();
});

test('the chart has the 48 hours that begin with the current one', () => {
  const hours = getAirQualityHours(airQuality, getTimeAtHour(10.5));
  expect([hours[0].usAqi, hours.at(-1).usAqi]).toEqual([110, 157]);
});
