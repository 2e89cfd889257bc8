import {fetchObservation, fetchUsableObservation} from 'network/nws/observation';
import {fetchStations} from 'network/nws/stations';
import {getResponseBody, listResponses} from 'tests/recordings/recordedResponses';
import {DENVER_GRID, DENVER_STATION} from 'tests/support/models';
import {createConstantClient, createStubClient} from 'tests/support/stubClient';
import {observationSchema} from 'types/observation';
import {logger} from 'utils/logger';

/** Parses the station list of the recorded set `setName`, with distances from the point of that set. */
function parseStations(setName) {
  const [lon, lat] = getResponseBody('point', setName).geometry.coordinates;
  return fetchStations(createConstantClient(getResponseBody('stations', setName)), DENVER_GRID, {lat, lon});
}

/** Each feature of an observation history has the shape of a `/latest` response. */
function listFeatures(body) {
  return body.features ?? [body];
}

function parseObservations(body) {
  return Promise.all(
    listFeatures(body).map(feature => fetchObservation(createConstantClient(feature), DENVER_STATION)),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('station lists', () => {
  test.each(listResponses('stations'))('$name has no station that is skipped as invalid', async ({name}) => {
    expect(await parseStations(name.replace(/stations(\.json)?$/, ''))).not.toEqual([]);
    expect(logger.warn).not.toHaveBeenCalled();
  });

  test.each([
    ['leavenworth', ['LVN11', 'TDRYD', 'TBLEW', 'STS54', 'KEAT']],
    ['honolulu', ['PHNL', 'PHNG', 'PHJR', 'PHHI']],
    ['utqiagvik', ['PABR']],
  ])('the stations near %s are %j', async (setName, expected) => {
    expect((await parseStations(setName)).map(station => station.id)).toEqual(expected);
  });
});

describe('observations', () => {
  const getExpectedReading = ({value}) => (value === null ? null : expect.any(Number));

  test.each(listResponses('observation'))('$name keeps every reading and every null', async ({body}) => {
    expect(observationSchema.array().parse(await parseObservations(body))).toMatchObject(
      listFeatures(body).map(({properties}) => ({
        tempC: getExpectedReading(properties.temperature),
        dewpointC: getExpectedReading(properties.dewpoint),
        humidityPct: getExpectedReading(properties.relativeHumidity),
        windKmh: getExpectedReading(properties.windSpeed),
        windGustKmh: getExpectedReading(properties.windGust),
        windDirDeg: getExpectedReading(properties.windDirection),
        pressurePa: getExpectedReading(properties.barometricPressure),
        visibilityKm: getExpectedReading(properties.visibility),
        text: properties.textDescription,
        condition: properties.icon ? expect.any(String) : null,
      })),
    );
  });

  test.each([
    ['KPHX', {tempC: 36, windKmh: 0, pressurePa: 100_711.2, visibilityKm: 16.093, condition: 'few'}],
    ['TJSJ-null-values', {tempC: null, windKmh: null, pressurePa: null, text: 'Light Rain'}],
    ['KFLL-2019-metres-per-second', {tempC: 10, windKmh: 36}],
    ['KFLL-2019-kilometres-per-hour', {tempC: -12.222, windKmh: 10}],
  ])('%s is %j', async (name, expected) => {
    const [observation] = await parseObservations(getResponseBody('observation', name));
    expect(observation).toMatchObject(expected);
  });

  test.each([
    ['phoenix', '2026-10-09T02:39:00Z', 'KPHX'],
    ['utqiagvik', '2026-10-09T02:39:00Z', 'PABR'],
    ['leavenworth', '2026-10-25T14:55:00Z', null],
  ])('the usable station of %s at %s is %s', async (setName, now, expected) => {
    const responses = listResponses('observation').filter(({name}) => name.includes(setName));
    const {client} = createStubClient(url => {
      const stationId = /stations\/(\w+)/.exec(url)[1];
      return responses.find(({name}) => name.includes(stationId)) ?? {status: 404};
    });
    const observation = await fetchUsableObservation(client, await parseStations(setName), Date.parse(now));
    expect(observation?.stationId ?? null).toBe(expected);
  });
});
