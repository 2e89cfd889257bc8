import fc from 'fast-check';
import {ZodError} from 'zod';

import {createAlertFeature, createRing, getIds, TULSA_COORDINATES} from 'tests/support/alerts';
import {alertSchema} from 'types/alert';
import {parseAlertCollection, parseAlertFeature} from 'weather/alerts/parsing/alertResponse';
import {isInsideWarnedPolygon} from 'weather/alerts/warnedArea';

const OPTIONAL_PROPERTIES = Object.keys(createAlertFeature().properties).filter(
  name => !['id', 'event'].includes(name),
);

function parseProperties(properties) {
  return parseAlertFeature(createAlertFeature(properties));
}

describe('parseAlertFeature', () => {
  test('converts every field', () => {
    expect(parseAlertFeature(createAlertFeature({}, {type: 'Polygon', coordinates: [createRing(-96, 36)]}))).toEqual({
      id: 'urn:oid:test.1',
      event: 'Tornado Warning',
      severity: 'Extreme',
      category: 'warning',
      headline: 'Tornado Warning issued May 19 at 1:30PM CDT by NWS Tulsa OK',
      summary: 'TORNADO NEAR TULSA',
      description: 'HAZARD...Tornado.',
      instruction: 'Take cover.',
      areaDesc: 'Tulsa, OK',
      sender: 'NWS Tulsa OK',
      sent: '2026-05-19T13:30:00-05:00',
      onset: '2026-05-19T13:32:00-05:00',
      ends: '2026-05-19T14:15:00-05:00',
      expires: '2026-05-19T14:00:00-05:00',
      timeZoneAbbreviation: null,
      messageType: 'Update',
      references: ['urn:oid:test.0'],
      vtec: {action: 'CON', eventKey: 'KTSA.TO.W.0042'},
      zones: {forecast: [], county: ['OKC143'], fire: []},
      polygons: [[createRing(-96, 36)]],
      threats: {windGustMph: null, hailInches: null, tornado: null, damage: null},
    });
  });

  test.each([
    [{headline: null}, {headline: 'Tornado Warning'}],
    [{description: null}, {description: ''}],
    [{instruction: ' \n'}, {instruction: null}],
    [{severity: 'Dire'}, {severity: 'Unknown'}],
    [{ends: 'soon'}, {ends: null}],
    [{sent: null}, {sent: '2026-05-19T13:31:00-05:00'}],
    [{expires: null}, {expires: '2026-05-19T14:15:00-05:00'}],
    [{expires: null, ends: null}, {expires: '2026-05-20T18:30:00.000Z'}],
    [{references: [7, {identifier: 'valid'}]}, {references: ['valid']}],
    [{parameters: []}, {vtec: null}],
  ])('reads %j as %j', (properties, expected) => {
    expect(parseProperties(properties)).toMatchObject(expected);
  });

  test('drops a reference to the message itself, which would supersede it', () => {
    expect(parseProperties({references: [{identifier: 'urn:oid:test.1'}]}).references).toEqual([]);
  });

  test("reduces a civil authority's sender to the agency name", () => {
    expect(parseProperties({senderName: '200123,OK Tulsa County,TulsaEM'}).sender).toBe('OK Tulsa County');
  });

  test("reads a civil authority's time zone", () => {
    expect(parseProperties({parameters: {timezone: ['CDT']}}).timeZoneAbbreviation).toBe('CDT');
  });

  test.each(OPTIONAL_PROPERTIES)('keeps a warning without %s', name => {
    const {properties} = createAlertFeature();
    delete properties[name];
    expect(parseAlertFeature({properties}).event).toBe('Tornado Warning');
  });

  test('rejects a message without any timestamp', () => {
    expect(() => parseAlertFeature({properties: {id: 'a', event: 'Tornado Warning'}})).toThrow(
      'None of sent, effective, onset, expires and ends is valid',
    );
  });

  test('gives a valid, usable model for any value of the optional fields and the geometry', () => {
    const propertiesArbitrary = fc.dictionary(fc.constantFrom(...OPTIONAL_PROPERTIES), fc.jsonValue());
    const ringsArbitrary = fc.array(
      fc.array(fc.tuple(fc.integer({min: -99, max: -90}), fc.integer({min: 30, max: 40}))),
      {maxLength: 2},
    );
    const geometryArbitrary = fc.oneof(fc.jsonValue(), fc.record({coordinates: ringsArbitrary}));
    fc.assert(
      fc.property(propertiesArbitrary, geometryArbitrary, (properties, geometry) => {
        const alert = parseAlertFeature(createAlertFeature(properties, geometry));
        expect(alertSchema.parse(alert)).toEqual(alert);
        expect(() => isInsideWarnedPolygon(alert, TULSA_COORDINATES)).not.toThrow();
      }),
      {seed: 1},
    );
  });
});

describe('parseAlertCollection', () => {
  test('reads an empty feature list as no alerts', () => {
    expect(parseAlertCollection({features: []})).toEqual([]);
  });

  test.each([
    ['an HTML body', '<html>Access Denied</html>'],
    ['an empty body', ''],
    ['truncated JSON', '{"features": ['],
    ['null', null],
    ['a problem document', {title: 'Unexpected Problem', status: 500}],
    ['null features', {features: null}],
    ['only invalid features', {features: [{properties: {}}]}],
    ['an invalid feature beside a test message', {features: [null, createAlertFeature({status: 'Test'})]}],
  ])('throws on %s', (_description, body) => {
    expect(() => parseAlertCollection(body)).toThrow(ZodError);
  });

  test('keeps the valid alerts beside an invalid one', () => {
    expect(getIds(parseAlertCollection({features: [null, createAlertFeature()]}))).toEqual(['urn:oid:test.1']);
  });

  test.each(['Test', 'Exercise', 'System', 'Draft'])('omits a Tsunami Warning with status %s', status => {
    expect(parseAlertCollection({features: [createAlertFeature({event: 'Tsunami Warning', status})]})).toEqual([]);
  });

  test('omits a message with VTEC class T', () => {
    const parameters = {VTEC: ['/T.NEW.PAAQ.TS.W.0001.260519T1830Z-260519T1930Z/']};
    expect(parseAlertCollection({features: [createAlertFeature({parameters})]})).toEqual([]);
  });
});
