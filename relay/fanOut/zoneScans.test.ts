import {planZoneScans} from 'relay/fanOut/zoneScans';
import {createAdvisory, createWarning, createWarningUpdate, NOW} from 'tests/support/alerts';
import {HOUR_MS} from 'utils/time';
import {createAlertIndex} from 'weather/alerts/notification/alertIndex';

const COUNTY_KEY = 'county:OKC143';
const FORECAST_KEY = 'forecast:OKZ060';

function planScans(previousAlerts, alerts, pendingScans = []) {
  return planZoneScans(pendingScans, createAlertIndex(previousAlerts, NOW), createAlertIndex(alerts, NOW));
}

function createScansInProgress(alerts) {
  return planScans([], alerts).map(scan => ({...scan, afterId: '2000'}));
}

test.each([
  ['unchanged', [createWarning()]],
  ['removed', []],
])('an alert that is %s needs no scan', (_description, alerts) => {
  expect(planScans([createWarning()], alerts)).toEqual([]);
});

test('a new warning preempts an advisory, which keeps its position', () => {
  const pendingScans = createScansInProgress([createAdvisory()]);

  expect(planScans([createAdvisory()], [createAdvisory(), createWarning()], pendingScans)).toMatchObject([
    {zoneKey: COUNTY_KEY, onlyCategory: 'warning', afterId: '0'},
    {zoneKey: FORECAST_KEY, onlyCategory: undefined, afterId: '2000'},
  ]);
});

test.each([
  ['a routine update follows', {}, [FORECAST_KEY, COUNTY_KEY]],
  ['an escalation precedes', {tornado: 'observed'}, [COUNTY_KEY, FORECAST_KEY]],
])('%s a new advisory', (_description, threats, expectedKeys) => {
  const scans = planScans([createWarning()], [createWarningUpdate({threats}), createAdvisory()]);

  expect(scans.map(({zoneKey}) => zoneKey)).toEqual(expectedKeys);
});

test('a routine update does not postpone the scan of its warning', () => {
  const pendingScans = createScansInProgress([createWarning()]);

  expect(planScans([createWarning()], [createWarningUpdate(), createAdvisory()], pendingScans)[0]).toBe(
    pendingScans[0],
  );
});

test('a less severe warning restarts the scan of its zone at the higher priority', () => {
  const floodWarning = createWarning({id: 'flood', severity: 'Severe', vtec: null});
  const pendingScans = createScansInProgress([createWarning()]);

  expect(planScans([createWarning()], [createWarning(), floodWarning], pendingScans)).toEqual([
    {...pendingScans[0], afterId: '0'},
  ]);
});

test('an alert without an end is scanned each hour, so that its records do not expire', () => {
  const alerts = [createWarning({ends: null})];

  expect(planZoneScans([], createAlertIndex(alerts, NOW), createAlertIndex(alerts, NOW + HOUR_MS))).toHaveLength(1);
});
