import {
  createAdvisory,
  createEvacuation,
  createWarning,
  createWarningUpdate,
  createZones,
  getIds,
  getTime,
  getTimestamp,
  NOW,
  POLYGONS_SOUTH_OF_TULSA,
  TULSA_COORDINATES,
  TULSA_ZONES,
} from 'tests/support/alerts';
import {DENVER_ZONES} from 'tests/support/models';
import {findCurrentAlert, selectLocationAlerts} from 'weather/alerts/locationAlerts';

const WARNING = createWarning();
const DISTANT_WARNING = createWarning({polygons: POLYGONS_SOUTH_OF_TULSA});
const RED_FLAG_WARNING = createAdvisory({
  id: 'redFlag',
  event: 'Red Flag Warning',
  zones: createZones({fire: ['OKZ260']}),
});
const EXPIRED_ADVISORY = createAdvisory({expires: getTimestamp('13:35')});

const createFreshResponse = (...data) => ({data, fetchedAt: NOW});
const createStaleResponse = (...data) => ({data, fetchedAt: getTime('13:30')});

/** Returns the ids of each non-empty list. */
function selectIds(pointAlerts, zoneAlerts, overrides = {}) {
  const input = {pointAlerts, zoneAlerts, coordinates: TULSA_COORDINATES, zones: TULSA_ZONES, now: NOW, ...overrides};
  const entries = Object.entries(selectLocationAlerts(input)).filter(([, alerts]) => alerts.length > 0);
  return Object.fromEntries(entries.map(([listName, alerts]) => [listName, getIds(alerts)]));
}

describe('two fresh responses', () => {
  test('list each alert once, in display order', () => {
    const response = createFreshResponse(createAdvisory(), WARNING);
    expect(selectIds(response, response)).toEqual({active: ['warning', 'advisory']});
  });

  test('add a fire zone alert that the point response omits', () => {
    expect(selectIds(createFreshResponse(), createFreshResponse(RED_FLAG_WARNING))).toEqual({active: ['redFlag']});
  });

  test('list a county warning whose polygon misses the point as elsewhere', () => {
    expect(selectIds(createFreshResponse(), createFreshResponse(DISTANT_WARNING))).toEqual({elsewhere: ['warning']});
  });

  test('omit an alert for another zone of the county', () => {
    const advisory = createAdvisory({zones: createZones({forecast: ['OKZ064']})});
    expect(selectIds(createFreshResponse(), createFreshResponse(advisory))).toEqual({});
  });

  test("ignore another county's later cancellation of the same event", () => {
    const response = createFreshResponse(WARNING, createWarningUpdate({action: 'CAN', counties: ['OKC037']}));
    expect(selectIds(response, response)).toEqual({active: ['warning']});
  });

  test("replace a message for two counties with the update for the location's county", () => {
    const warning = createWarning({counties: ['OKC037', 'OKC143']});
    expect(selectIds(createFreshResponse(warning), createFreshResponse(createWarningUpdate()))).toEqual({
      active: ['update'],
    });
  });

  test('prefer the point response to the polygon', () => {
    expect(selectIds(createFreshResponse(DISTANT_WARNING), createFreshResponse(DISTANT_WARNING))).toEqual({
      active: ['warning'],
    });
  });

  test('prefer the point response to zone codes from before a move', () => {
    expect(selectIds(createFreshResponse(createAdvisory()), createFreshResponse(), {zones: DENVER_ZONES})).toEqual({
      active: ['advisory'],
    });
  });

  test('keep a warning that a response fetched 1 min later omits', () => {
    expect(selectIds({data: [WARNING], fetchedAt: getTime('13:40')}, createFreshResponse())).toEqual({
      active: ['warning'],
    });
  });
});

describe('a fresh zone response and a stale point response', () => {
  test.each([
    ['show a new warning that contains the point', [], [WARNING], {active: ['warning']}],
    ['show a new alert for the forecast zone', [], [createAdvisory()], {active: ['advisory']}],
    ['drop a cancelled warning', [WARNING], [createWarningUpdate({action: 'CAN'})], {}],
    ['drop a warning that is no longer listed', [WARNING], [], {}],
    ['keep a civil message that only the point response lists', [createEvacuation()], [], {active: ['evacuation']}],
    ['keep a listed alert active past `expires`', [EXPIRED_ADVISORY], [EXPIRED_ADVISORY], {active: ['advisory']}],
  ])('%s', (_description, pointData, zoneData, expected) => {
    expect(selectIds(createStaleResponse(...pointData), createFreshResponse(...zoneData))).toEqual(expected);
  });

  test('move a warning whose updated polygon excludes the point to elsewhere', () => {
    const update = createWarningUpdate({polygons: POLYGONS_SOUTH_OF_TULSA});
    expect(selectIds(createStaleResponse(WARNING), createFreshResponse(update))).toEqual({elsewhere: ['update']});
  });
});

describe('a fresh point response and a stale zone response', () => {
  test.each([
    ['show a new warning', [WARNING], [], {active: ['warning']}],
    ['drop a replaced warning', [createWarningUpdate()], [WARNING], {active: ['update']}],
    ['drop alerts for the point that are no longer listed', [], [WARNING, createAdvisory()], {}],
    ['keep a fire zone alert', [], [RED_FLAG_WARNING], {active: ['redFlag']}],
    ['keep a warning elsewhere in the county', [], [DISTANT_WARNING], {elsewhere: ['warning']}],
    [
      'show an event for which the fresh response has the older message',
      [WARNING],
      [createWarningUpdate()],
      {active: ['warning']},
    ],
  ])('%s', (_description, pointData, zoneData, expected) => {
    expect(selectIds(createFreshResponse(...pointData), createStaleResponse(...zoneData))).toEqual(expected);
  });
});

describe('missing input', () => {
  test('no responses give no alerts', () => {
    expect(selectIds(undefined, undefined)).toEqual({});
  });

  test('the zone response alone shows a warning that contains the point', () => {
    expect(selectIds(undefined, createFreshResponse(WARNING))).toEqual({active: ['warning']});
  });

  test('the point response alone needs no zones', () => {
    expect(selectIds(createFreshResponse(createAdvisory()), undefined, {zones: null})).toEqual({active: ['advisory']});
  });

  test('without coordinates, every warning for the county is active', () => {
    expect(selectIds(createStaleResponse(), createFreshResponse(DISTANT_WARNING), {coordinates: null})).toEqual({
      active: ['warning'],
    });
  });
});

describe('only stale responses', () => {
  test.each([
    ['keep an alert active before `expires`', createAdvisory(), {active: ['advisory']}],
    ['list an alert between `expires` and `ends` as last known', EXPIRED_ADVISORY, {lastKnown: ['advisory']}],
    ['drop an alert after `ends`', {...EXPIRED_ADVISORY, ends: getTimestamp('13:40')}, {}],
  ])('%s', (_description, alert, expected) => {
    expect(selectIds(createStaleResponse(alert), createStaleResponse(alert))).toEqual(expected);
  });

  test('do not list a warning elsewhere in the county as last known', () => {
    expect(
      selectIds(createStaleResponse(), createStaleResponse({...DISTANT_WARNING, expires: getTimestamp('13:35')})),
    ).toEqual({});
  });
});

describe('findCurrentAlert', () => {
  const createLists = alert => ({active: [createAdvisory()], elsewhere: [alert], lastKnown: []});

  test('finds a listed id', () => {
    expect(findCurrentAlert(createLists(WARNING), 'warning').id).toBe('warning');
  });

  test('finds the update that references an id', () => {
    expect(findCurrentAlert(createLists(createWarningUpdate()), 'warning').id).toBe('update');
  });

  test('finds an update without references by the event of the known message', () => {
    expect(findCurrentAlert(createLists(createWarningUpdate({references: []})), 'warning', WARNING).id).toBe('update');
  });

  test('gives null for an event that is not listed', () => {
    expect(findCurrentAlert(createLists(createEvacuation()), 'warning', WARNING)).toBeNull();
  });
});
