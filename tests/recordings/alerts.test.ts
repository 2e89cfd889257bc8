import {listRecordings, readRecording, TEMPLATE_TIME} from 'tests/recordings/readRecording';
import {getIds, TULSA_TIME_FORMAT} from 'tests/support/alerts';
import {getWords} from 'tests/support/words';
import {alertSchema} from 'types/alert';
import {selectActiveAlerts} from 'weather/alerts/activeAlerts';
import {selectLocationAlerts} from 'weather/alerts/locationAlerts';
import {parseAlertCollection} from 'weather/alerts/parsing/alertResponse';
import {getAlertTitle, isEmergency} from 'weather/alerts/text/labels';
import {getAlertSections} from 'weather/alerts/text/sections';
import {getAlertZoneKeys} from 'weather/alerts/warnedArea';

/** These labels become the What, Where and When headings. */
const CORE_LABELS = 'what where when hazard impact';

/** Every recorded alert response. The `types-*` files list event names, and the Toronto bundle has no alert list. */
const RESPONSES = [
  ...listRecordings(/^nws\/(alerts\/(?!types-)|.*\/alerts-).*\.json$/).map(path => [path, readRecording(path)]),
  ...listRecordings(/^nws\/bundles-.*\/(?!toronto).*\.json$/).map(path => [
    path,
    readRecording(path).responses.alerts.body,
  ]),
];

function readSnapshot(path) {
  return {data: parseAlertCollection(readRecording(`nws/${path}`)), fetchedAt: TEMPLATE_TIME};
}

describe.each(RESPONSES)('%s', (_path, body) => {
  const features = body.features.filter(({properties}) => properties.status !== 'Test');
  const alerts = parseAlertCollection(body);
  const sectionsList = alerts.map(alert => getAlertSections(alert, TEMPLATE_TIME, TULSA_TIME_FORMAT));

  test('gives a valid model for every Actual alert', () => {
    expect(getIds(alertSchema.array().parse(alerts))).toEqual(features.map(({properties}) => properties.id));
  });

  test('loses no end time, VTEC code, polygon or zone to a fallback', () => {
    expect(
      alerts.map(alert => [alert.ends, alert.vtec !== null, alert.polygons[0], getAlertZoneKeys(alert).length]),
    ).toEqual(
      features.map(({geometry, properties: {ends = null, parameters, affectedZones, geocode}}) => [
        ends,
        parameters?.VTEC !== undefined,
        geometry?.coordinates,
        affectedZones?.length || (geocode?.SAME.length ?? 0),
      ]),
    );
  });

  test('keeps every word of every alert in the full text, in order', () => {
    features.forEach(({properties: {parameters, description, instruction, headline}}, index) => {
      const officialText = [parameters?.NWSheadline, description ?? headline, instruction].join(' ');
      expect(getWords(sectionsList[index].fullText).join(' ')).toBe(getWords(officialText).join(' '));
    });
  });

  test('keeps every word of every description in the sections, except the product code', () => {
    features.forEach(({properties: {description = ''}}, index) => {
      const {what, where, when, otherSections} = sectionsList[index];
      const texts = [CORE_LABELS, what, where, when, ...otherSections.flatMap(Object.values)];
      const sectionWords = new Set(getWords(texts.join(' ').toLowerCase()));
      const officialWords = getWords(description.replace(/^[A-Z]{6}\n/, '').toLowerCase());
      expect(officialWords.filter(word => !sectionWords.has(word))).toEqual([]);
    });
  });
});

describe('the Iowa tornado outbreak', () => {
  function selectEvents(coordinates, zones) {
    const zoneAlerts = readSnapshot('cedar-rapids-ia-2024-05/alerts-active-iowa.json');
    const lists = selectLocationAlerts({pointAlerts: undefined, zoneAlerts, coordinates, zones, now: TEMPLATE_TIME});
    return {active: lists.active.map(({event}) => event), elsewhere: lists.elsewhere.map(({event}) => event)};
  }
  const MONTGOMERY_COUNTY_ZONES = {forecastZone: 'IAZ080', county: 'IAC137', fireZone: 'IAZ080'};

  test('Cedar Rapids is under the Tornado Watch and no warning', () => {
    const zones = {forecastZone: 'IAZ052', county: 'IAC113', fireZone: 'IAZ052'};
    expect(selectEvents({lat: 41.9779, lon: -91.6656}, zones).active).toEqual(['Tornado Watch', 'Flood Watch']);
  });

  test('41.0,-95.15 is inside the Tornado Warning', () => {
    expect(selectEvents({lat: 41, lon: -95.15}, MONTGOMERY_COUNTY_ZONES).active[0]).toBe('Tornado Warning');
  });

  test('the southeast corner of the same county has the Tornado Warning elsewhere', () => {
    expect(selectEvents({lat: 40.91, lon: -94.94}, MONTGOMERY_COUNTY_ZONES).elsewhere[0]).toBe('Tornado Warning');
  });
});

test('exactly two alerts of the nationwide response are emergencies', () => {
  const alerts = selectActiveAlerts(readSnapshot('alerts/active-nationwide-2026-07-15.json'), TEMPLATE_TIME);
  expect(alerts.filter(isEmergency).map(alert => [getAlertTitle(alert), alert.areaDesc])).toEqual([
    ['Flash Flood Emergency', 'Medina, TX'],
    ['Flash Flood Emergency', 'Kendall, TX'],
  ]);
});

test.each([
  ['alerts/active-nationwide-2025-12-15.json', ['UPG', 'CAN', 'CAN']],
  ['alerts/active-nationwide-2026-07-15.json', ['CAN', 'CAN']],
])('of %s, only cancellations and reissued Air Quality Alerts are not active', (path, expectedActions) => {
  const snapshot = readSnapshot(path);
  const activeIds = new Set(getIds(selectActiveAlerts(snapshot, TEMPLATE_TIME)));
  const droppedAlerts = snapshot.data.filter(({id, event}) => !activeIds.has(id) && event !== 'Air Quality Alert');
  expect(droppedAlerts.map(({vtec}) => vtec?.action)).toEqual(expectedActions);
});
