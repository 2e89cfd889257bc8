import {
  createAdvisory,
  createEvacuation,
  createStatement,
  createWarning,
  createWarningUpdate,
  createZones,
  getIds,
  getTime,
  getTimestamp,
  NOW,
  POLYGONS_OVER_TULSA,
} from 'tests/support/alerts';
import {selectActiveAlerts} from 'weather/alerts/activeAlerts';

const REISSUE = {id: 'reissue', sent: getTimestamp('13:40')};

function getActiveIds(data, fetchedAt = NOW) {
  return getIds(selectActiveAlerts({data, fetchedAt}, NOW));
}

test('returns the alerts in display order', () => {
  expect(getActiveIds([createStatement(), createWarning(), createAdvisory()])).toEqual([
    'warning',
    'advisory',
    'statement',
  ]);
});

describe('cancellation', () => {
  test.each([{messageType: 'Cancel'}, {action: 'CAN'}, {action: 'UPG'}])(
    'a message with %j removes itself and its event',
    overrides => {
      expect(getActiveIds([createWarning(), createWarningUpdate(overrides)])).toEqual([]);
    },
  );

  test("one county's cancellation leaves another county's continuation", () => {
    const alerts = [
      createWarning({counties: ['OKC037', 'OKC143']}),
      createWarningUpdate(),
      createWarningUpdate({id: 'cancellation', action: 'CAN', counties: ['OKC037']}),
    ];
    expect(getActiveIds(alerts)).toEqual(['update']);
  });

  test('a warning stays while one of its counties is not cancelled', () => {
    const alerts = [createWarning({counties: ['OKC037', 'OKC143']}), createWarningUpdate({action: 'CAN'})];
    expect(getActiveIds(alerts)).toEqual(['warning']);
  });

  test('an expiration notice is active until the end of its event', () => {
    expect(getActiveIds([createWarning(), createWarningUpdate({action: 'EXP'})])).toEqual(['update']);
  });
});

describe('collapse', () => {
  test('lists a repeated id once', () => {
    expect(getActiveIds([createWarning(), createWarning()])).toEqual(['warning']);
  });

  test('a later message of a VTEC event supersedes without references', () => {
    expect(getActiveIds([createWarningUpdate({references: []}), createWarning()])).toEqual(['update']);
  });

  test('a reference supersedes a message with the same `sent`', () => {
    expect(getActiveIds([createWarning(), createWarningUpdate({sent: getTimestamp('13:30')})])).toEqual(['update']);
  });

  test('keeps the messages of one event for different zones', () => {
    expect(getActiveIds([createWarning(), createWarningUpdate({counties: ['OKC037']})])).toEqual(['warning', 'update']);
  });

  test('keeps a message that names no zones', () => {
    expect(getActiveIds([createWarning({counties: []})])).toEqual(['warning']);
  });

  test('keeps only the latest of three overlapping Air Quality Alerts', () => {
    const alerts = ['09:00', '13:00', '11:00'].map(time =>
      createStatement({id: time, event: 'Air Quality Alert', sent: getTimestamp(time)}),
    );
    expect(getActiveIds(alerts)).toEqual(['13:00']);
  });

  test.each([
    ['another sender', {sender: 'NWS Norman OK'}],
    ['another event', {event: 'Air Quality Alert'}],
    ['another set of zones', {zones: createZones({forecast: ['OKZ060', 'OKZ064']})}],
    ['a later time range', {onset: getTimestamp('20:00'), expires: getTimestamp('23:00')}],
  ])('a statement with %s is not a reissue', (_description, overrides) => {
    expect(getActiveIds([createStatement(), createStatement({...REISSUE, ...overrides})])).toEqual([
      'statement',
      'reissue',
    ]);
  });

  test('keeps two polygon statements for the same zones', () => {
    const alerts = [{}, REISSUE].map(overrides => createStatement({...overrides, polygons: POLYGONS_OVER_TULSA}));
    expect(getActiveIds(alerts)).toEqual(['statement', 'reissue']);
  });

  test('keeps two evacuation orders with different text', () => {
    const alerts = [createEvacuation(), createEvacuation({...REISSUE, description: 'Leave Zone B now.'})];
    expect(getActiveIds(alerts)).toEqual(['evacuation', 'reissue']);
  });

  test('keeps the later of two evacuation orders with equal text', () => {
    expect(getActiveIds([createEvacuation(), createEvacuation(REISSUE)])).toEqual(['reissue']);
  });
});

describe('expiry', () => {
  const expires = getTimestamp('13:35');

  test('an old response keeps an alert active until `expires`', () => {
    expect(getActiveIds([createAdvisory()], getTime('13:30'))).toEqual(['advisory']);
  });

  test('a response that is 9 min old keeps an alert active past `expires`', () => {
    expect(getActiveIds([createAdvisory({expires})], getTime('13:32'))).toEqual(['advisory']);
  });

  test('a response that is 10 min old does not keep an alert active past `expires`', () => {
    expect(getActiveIds([createAdvisory({expires})], getTime('13:31'))).toEqual([]);
  });

  test('a recent response keeps an open-ended event active past `expires`', () => {
    expect(getActiveIds([createAdvisory({expires, ends: null})])).toEqual(['advisory']);
  });

  test.each([
    ['a statement without `ends` past `expires`', createStatement({expires})],
    ['an expiration notice without `ends` past `expires`', createAdvisory({action: 'EXP', expires, ends: null})],
    ['an alert at `ends`, even before `expires`', createAdvisory({ends: getTimestamp('13:41')})],
  ])('hides %s', (_description, alert) => {
    expect(getActiveIds([alert])).toEqual([]);
  });
});
