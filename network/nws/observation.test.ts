import {fetchObservation, fetchUsableObservation} from 'network/nws/observation';
import {DENVER_STATION} from 'tests/support/models';
import {createObservationBody, createQuantity} from 'tests/support/responseBodies';
import {createConstantClient, createStubClient, settleWithFakeTimers} from 'tests/support/stubClient';

describe('fetchObservation', () => {
  function fetchObservationWith(overrides) {
    return fetchObservation(createConstantClient(createObservationBody(overrides)), DENVER_STATION);
  }

  test('an observation is converted to the model', async () => {
    expect(await fetchObservationWith({})).toEqual({
      stationId: 'KDEN',
      stationName: 'Denver International Airport',
      stationDistanceKm: 10,
      observedAt: '2026-05-19T19:30:00+00:00',
      tempC: 20,
      dewpointC: 5,
      humidityPct: 37,
      windKmh: 10,
      windGustKmh: 30,
      windDirDeg: 180,
      pressurePa: 101_320,
      visibilityKm: 16.09,
      text: 'Clear',
      condition: 'skc',
    });
  });

  test.each([
    ['a null temperature stays null', {temperature: createQuantity(null, 'degC')}, {tempC: null}],
    ['0 °C is a value', {temperature: createQuantity(0, 'degC')}, {tempC: 0}],
    ['calm wind is a value', {windSpeed: createQuantity(0, 'km_h-1')}, {windKmh: 0}],
    ['wind in m/s is converted', {windSpeed: createQuantity(10, 'm_s-1')}, {windKmh: 36}],
    ['wind in an unknown unit is null', {windSpeed: createQuantity(4, 'Bft')}, {windKmh: null}],
    ['a missing reading is null', {windGust: undefined}, {windGustKmh: null}],
    ['a rejected reading is null', {temperature: createQuantity(61, 'degC', {qualityControl: 'X'})}, {tempC: null}],
    [
      'pressure falls back to seaLevelPressure',
      {barometricPressure: createQuantity(null, 'Pa')},
      {pressurePa: 101_100},
    ],
    ['a null sky condition gives empty text', {textDescription: null, icon: null}, {text: '', condition: null}],
  ])('%s', async (_rule, overrides, expected) => {
    expect(await fetchObservationWith(overrides)).toMatchObject(expected);
  });
});

describe('fetchUsableObservation', () => {
  const NOW = Date.parse('2026-05-19T20:00:00Z');
  const USABLE = {body: createObservationBody()};
  const STALE = {body: createObservationBody({timestamp: '2026-05-19T17:00:00+00:00'})};
  const NULL_TEMPERATURE = {body: createObservationBody({temperature: createQuantity(null, 'degC')})};
  const NOT_FOUND = {status: 404};
  const TIMEOUT = {errorCode: 'ETIMEDOUT'};
  const PENDING = new Promise(() => {});

  /** Station `S<index>` answers with `replies[index]`. */
  function requestStations(replies) {
    const stations = replies.map((_reply, index) => ({...DENVER_STATION, id: `S${index}`}));
    const {client, requests} = createStubClient(url => replies[/stations\/S(\d)/.exec(url)[1]]);
    return {result: fetchUsableObservation(client, stations, NOW), requests};
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a usable first station costs one request', async () => {
    const {result, requests} = requestStations([USABLE, USABLE, USABLE]);
    await result;
    expect(requests).toHaveLength(1);
  });

  test.each([
    ['is older than 2 h', STALE],
    ['has a null temperature', NULL_TEMPERATURE],
    ['is not found', NOT_FOUND],
    ['times out', TIMEOUT],
  ])('the second station is used when the first observation %s', async (_description, reply) => {
    expect((await requestStations([reply, USABLE, USABLE]).result).stationId).toBe('S1');
  });

  test('the third station is used when the first two are unusable', async () => {
    expect((await requestStations([STALE, TIMEOUT, USABLE]).result).stationId).toBe('S2');
  });

  test('the third station is requested before the second answers', async () => {
    const {requests} = requestStations([STALE, PENDING, USABLE]);
    await jest.runAllTimersAsync();
    expect(requests).toHaveLength(3);
  });

  test('a usable second station does not wait for the third', async () => {
    expect((await requestStations([STALE, USABLE, PENDING]).result).stationId).toBe('S1');
  });

  test('the second station is preferred even when the third answers earlier', async () => {
    const delayedReply = new Promise(resolve => setTimeout(() => resolve(USABLE), 500));
    const {value} = await settleWithFakeTimers(requestStations([STALE, delayedReply, USABLE]).result);
    expect(value.stationId).toBe('S1');
  });

  test('the result is null when the first three stations answer and none is usable', async () => {
    expect(await requestStations([STALE, NOT_FOUND, NULL_TEMPERATURE, USABLE]).result).toBeNull();
  });

  test('the result is null without stations', async () => {
    expect(await requestStations([]).result).toBeNull();
  });

  test.each([
    ['a timeout', TIMEOUT, {code: 'ETIMEDOUT'}],
    ['a server error', {status: 503}, {status: 503}],
    ['an HTML body', {body: '<html></html>'}, {name: 'ZodError'}],
  ])('it rejects when none is usable and one request failed with %s', async (_description, reply, expected) => {
    const {reason} = await settleWithFakeTimers(requestStations([STALE, reply, NOT_FOUND]).result);
    expect(reason).toMatchObject(expected);
  });
});
