import {fetchForecast} from 'network/nws/forecast';
import {fetchGridForecast} from 'network/nws/gridForecast';
import {fetchHourlyForecast} from 'network/nws/hourlyForecast';
import {getResponseBody, listResponses} from 'tests/recordings/recordedResponses';
import {DENVER_GRID} from 'tests/support/models';
import {createConstantClient} from 'tests/support/stubClient';
import {sourceSchemas} from 'types/snapshot';

describe('forecasts', () => {
  const parseForecast = body => fetchForecast(createConstantClient(body), DENVER_GRID, 'us');

  test.each(listResponses('forecast'))('$name keeps every period with its text and condition', async ({body}) => {
    expect(sourceSchemas.forecast.parse(await parseForecast(body))).toMatchObject(
      body.properties.periods.map(period => ({
        startTime: period.startTime,
        detailedText: period.detailedForecast,
        precipPct: period.probabilityOfPrecipitation?.value ?? null,
        condition: expect.any(String),
      })),
    );
  });

  test.each([
    ['leavenworth', {name: 'Today', tempF: 55}],
    ['utqiagvik', {name: 'Tonight', tempF: 25}],
    ['linn', {name: 'Overnight', tempF: 75}],
    ['TOP-units-us', {name: 'Tonight', tempF: 63}],
    ['TOP-units-si', {name: 'Tonight', tempF: 62.6}],
  ])('the first period of %s is %j', async (name, expected) => {
    const [period] = await parseForecast(getResponseBody('forecast', name));
    expect(period).toMatchObject(expected);
  });
});

describe('hourly forecasts', () => {
  const parseHours = body => fetchHourlyForecast(createConstantClient(body), DENVER_GRID);

  test.each(listResponses('hourly'))('$name keeps every hour with its wind, humidity and condition', async ({body}) => {
    expect(sourceSchemas.hourly.parse(await parseHours(body))).toMatchObject(
      body.properties.periods.map(period => ({
        startTime: period.startTime,
        humidityPct: period.relativeHumidity?.value ?? null,
        windMph: expect.any(Number),
        windDirDeg: period.windDirection ? expect.any(Number) : null,
        condition: expect.any(String),
      })),
    );
  });

  test.each([
    ['phoenix', {startTime: '2026-10-08T19:00:00-07:00', tempF: 96}],
    ['linn', {startTime: '2026-09-02T02:00:00-05:00', tempF: 79}],
  ])('the first hour of %s is %j', async (name, expected) => {
    const [hour] = await parseHours(getResponseBody('hourly', name));
    expect(hour).toMatchObject(expected);
  });
});

describe('grids', () => {
  const parseGrid = body => fetchGridForecast(createConstantClient(body), DENVER_GRID);
  const getExpectedValues = layer => (layer?.values ?? []).map(({value}) => ({value: expect.closeTo(value)}));

  test.each(listResponses('grid'))('$name keeps every value of the four layers', async ({body}) => {
    expect(sourceSchemas.gridForecast.parse(await parseGrid(body))).toMatchObject({
      precipitationMm: getExpectedValues(body.properties.quantitativePrecipitation),
      snowMm: getExpectedValues(body.properties.snowfallAmount),
      iceMm: getExpectedValues(body.properties.iceAccumulation),
      windGustKmh: getExpectedValues(body.properties.windGust),
    });
  });

  test.each([
    ['FGZ', 'snowMm', 43.18],
    ['FGZ', 'precipitationMm', 13.208],
    ['leavenworth', 'precipitationMm', 9.906],
  ])('the total of %s %s is %d', async (name, layer, expected) => {
    const grid = await parseGrid(getResponseBody('grid', name));
    expect(grid[layer].reduce((total, {value}) => total + value, 0)).toBeCloseTo(expected, 3);
  });

  test('each Leavenworth gust interval ends where the next one starts', async () => {
    const {windGustKmh} = await parseGrid(getResponseBody('grid', 'leavenworth'));
    const endTimes = windGustKmh.slice(0, -1).map(interval => interval.endTime);
    expect(endTimes).toEqual(windGustKmh.slice(1).map(interval => interval.startTime));
  });
});
