import {replayPolls} from 'tests/support/alertPolls';
import {
  createAdvisory,
  createEvacuation,
  createStatement,
  createWarning,
  createWarningUpdate,
  createZones,
  CREEK_ZONES,
  getTimestamp,
  POLYGONS_OVER_TULSA,
  TULSA_ZONES,
} from 'tests/support/alerts';

const BOTH_LOCATIONS = [TULSA_ZONES, CREEK_ZONES];
const REISSUE = {id: 'reissue', sent: getTimestamp('13:40')};

/** Each argument is the response of one poll. The device monitors Tulsa and Creek counties. */
function getNotifiedIds(...responses) {
  return replayPolls(responses.map(alerts => ({alerts, monitoredZones: BOTH_LOCATIONS}))).map(({alert}) => alert.id);
}

describe('a new message', () => {
  test.each([{forecast: ['OKZ060']}, {county: ['OKC143']}, {fire: ['OKZ260']}, {county: ['OKC000']}])(
    'notifies when addressed to %j',
    zones => {
      expect(getNotifiedIds([createAdvisory({zones: createZones(zones)})])).toEqual(['advisory']);
    },
  );

  test.each([
    ['is for another county', {counties: ['OKC113']}],
    ['has type Cancel', {messageType: 'Cancel'}],
    ['has action CAN', {action: 'CAN'}],
    ['has action UPG', {action: 'UPG'}],
    ['has action EXP', {action: 'EXP'}],
    ['has ended', {ends: getTimestamp('13:40')}],
  ])('does not notify when it %s', (_description, overrides) => {
    expect(getNotifiedIds([createWarning(overrides)])).toEqual([]);
  });

  test('notifies between `expires` and `ends`', () => {
    expect(getNotifiedIds([createWarning({expires: getTimestamp('13:35')})])).toEqual(['warning']);
  });

  test('notifies once, also after a poll that omits it', () => {
    expect(getNotifiedIds([createWarning(), createWarning()], [], [createWarning()])).toEqual(['warning']);
  });

  test('is ordered with warnings first', () => {
    expect(getNotifiedIds([createAdvisory(), createWarning()])).toEqual(['warning', 'advisory']);
  });

  test('does not notify in a county where the same response cancels it', () => {
    expect(
      getNotifiedIds([createWarning({counties: ['OKC113', 'OKC143']}), createWarningUpdate({action: 'CAN'})]),
    ).toEqual([]);
  });

  test("notifies despite another county's cancellation", () => {
    const cancellation = createWarningUpdate({action: 'CAN', counties: ['OKC037']});
    expect(getNotifiedIds([createWarning({counties: ['OKC037', 'OKC143']}), cancellation])).toEqual(['warning']);
  });
});

describe('two monitored locations', () => {
  const sharedWarning = createWarning({counties: ['OKC037', 'OKC143']});

  test.each([
    ['one message', [sharedWarning]],
    ['two messages of one event', [createWarning(), createWarning({id: 'creek', counties: ['OKC037']})]],
  ])('under %s give one notification for both zones', (_description, alerts) => {
    const poll = {alerts, monitoredZones: BOTH_LOCATIONS};
    expect(replayPolls([poll, poll]).map(({record}) => record.zoneKeys)).toEqual([['county:OKC037', 'county:OKC143']]);
  });

  test('give no second notification when the user adds one under a notified message', () => {
    const notifications = replayPolls([
      {alerts: [sharedWarning], monitoredZones: [TULSA_ZONES]},
      {alerts: [sharedWarning], monitoredZones: BOTH_LOCATIONS},
      {alerts: [createWarningUpdate({zones: sharedWarning.zones})], monitoredZones: BOTH_LOCATIONS},
    ]);
    expect(notifications).toHaveLength(1);
  });
});

describe('a VTEC update', () => {
  test.each([
    ['is routine', {}, {}],
    ['has no references', {}, {references: []}],
    ['extends the end', {}, {action: 'EXT', ends: getTimestamp('15:00')}],
    ['lowers the severity', {}, {severity: 'Severe'}],
    ['lowers the damage threat', {threats: {damage: 'catastrophic'}}, {threats: {damage: 'considerable'}}],
    ['repeats an observed tornado', {threats: {tornado: 'observed'}}, {threats: {tornado: 'observed'}}],
  ])('does not notify when it %s', (_description, before, after) => {
    expect(getNotifiedIds([createWarning(before)], [createWarningUpdate(after)])).toEqual(['warning']);
  });

  test.each([
    ['raises the severity', {severity: 'Severe'}, {}],
    ['adds a damage threat', {}, {threats: {damage: 'considerable'}}],
    ['raises the damage threat', {threats: {damage: 'considerable'}}, {threats: {damage: 'catastrophic'}}],
    ['reports the tornado as observed', {threats: {tornado: 'radarIndicated'}}, {threats: {tornado: 'observed'}}],
    ['covers another monitored location', {}, {counties: ['OKC037', 'OKC143']}],
    ['starts another event', {}, {vtec: {action: 'NEW', eventKey: 'KTSA.TO.W.0043'}}],
  ])('notifies when it %s', (_description, before, after) => {
    expect(getNotifiedIds([createWarning(before)], [createWarningUpdate(after)])).toEqual(['warning', 'update']);
  });

  test('notifies a device that missed the first message', () => {
    expect(getNotifiedIds([createWarningUpdate()])).toEqual(['update']);
  });

  test('does not notify when it returns to a threat that was already notified', () => {
    const threats = {tornado: 'observed'};
    const responses = [
      [createWarning({threats})],
      [createWarningUpdate()],
      [createWarningUpdate({id: 'third', threats})],
    ];
    expect(getNotifiedIds(...responses)).toEqual(['warning']);
  });
});

describe('a warning without VTEC', () => {
  test.each([
    ['description', {description: 'Leave Zone B now.'}],
    ['instruction', {instruction: 'Go north.'}],
    ['custom headline', {headline: 'Levee has failed'}],
    ['polygon', {polygons: POLYGONS_OVER_TULSA}],
  ])('notifies with a new %s, despite a reference', (_description, overrides) => {
    const reissue = createEvacuation({...REISSUE, references: ['evacuation'], ...overrides});
    expect(getNotifiedIds([createEvacuation()], [reissue])).toEqual(['evacuation', 'reissue']);
  });

  test('does not notify when only the id and the issue time are new', () => {
    const reissue = createEvacuation({...REISSUE, headline: 'Evacuation Immediate issued May 19 at 1:40PM CDT'});
    expect(getNotifiedIds([createEvacuation()], [reissue])).toEqual(['evacuation']);
  });
});

describe('a statement without VTEC', () => {
  test('does not notify when it is reissued with overlapping times', () => {
    expect(getNotifiedIds([createStatement()], [createStatement({...REISSUE, description: 'New text.'})])).toEqual([
      'statement',
    ]);
  });

  test('does not notify along a chain of references', () => {
    const responses = [['a'], ['b', 'a'], ['c', 'b']].map(([id, ...references]) => [
      createStatement({id, references, polygons: POLYGONS_OVER_TULSA}),
    ]);
    expect(getNotifiedIds(...responses)).toEqual(['a']);
  });

  test.each([
    ['a later time range', {onset: getTimestamp('20:00'), expires: getTimestamp('23:00')}],
    ['a polygon', {polygons: POLYGONS_OVER_TULSA}],
    ['another event name', {event: 'Air Quality Alert'}],
  ])('notifies again with %s', (_description, overrides) => {
    expect(getNotifiedIds([createStatement()], [createStatement({...REISSUE, ...overrides})])).toEqual([
      'statement',
      'reissue',
    ]);
  });
});
