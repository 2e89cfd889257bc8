/** Alert messages for Tulsa on the afternoon of Tuesday, May 19, 2026. */
import {createAlert} from 'tests/support/models';

export const TULSA_COORDINATES = {lat: 36.154, lon: -95.9928};
export const TULSA_ZONES = {forecastZone: 'OKZ060', county: 'OKC143', fireZone: 'OKZ260'};
export const CREEK_ZONES = {forecastZone: 'OKZ064', county: 'OKC037', fireZone: 'OKZ264'};
export const TULSA_TIME_FORMAT = {timeZone: 'America/Chicago', is24Hour: false};

/** `clockTime` is `HH:mm` in CDT. */
export function getTimestamp(clockTime, dayOfMonth = 19) {
  return `2026-05-${dayOfMonth}T${clockTime}:00-05:00`;
}

export function getTime(clockTime, dayOfMonth) {
  return Date.parse(getTimestamp(clockTime, dayOfMonth));
}

export const NOW = getTime('13:41');

export function createZones(overrides = {}) {
  return {forecast: [], county: [], fire: [], ...overrides};
}

/** A location's zone codes. The forecast zone does not exist, so only the county matches. */
export function createCountyZones(county) {
  return {forecastZone: `${county.slice(0, 2)}Z999`, county, fireZone: null};
}

/** A square of one degree whose southwest corner is `lon`, `lat`. */
export function createRing(lon, lat) {
  return [
    [lon, lat],
    [lon + 1, lat],
    [lon + 1, lat + 1],
    [lon, lat + 1],
    [lon, lat],
  ];
}

export const POLYGONS_OVER_TULSA = [[createRing(-96, 36)]];
export const POLYGONS_SOUTH_OF_TULSA = [[createRing(-96, 35)]];

/** A message without VTEC for Tulsa's forecast zone, valid from 13:30 to 20:00. */
export function createStatement(overrides = {}) {
  const event = overrides.event ?? 'Special Weather Statement';
  return createAlert({
    id: 'statement',
    event,
    category: 'other',
    headline: `${event} issued May 19 at 1:30PM CDT by NWS Tulsa OK`,
    areaDesc: 'Tulsa, OK',
    sender: 'NWS Tulsa OK',
    sent: getTimestamp('13:30'),
    onset: null,
    ends: null,
    expires: getTimestamp('20:00'),
    zones: createZones({forecast: ['OKZ060']}),
    ...overrides,
  });
}

/** A Wind Advisory for Tulsa's forecast zone, in force from 13:30 to 20:00. */
export function createAdvisory({action = 'NEW', ...overrides} = {}) {
  return createStatement({
    id: 'advisory',
    event: 'Wind Advisory',
    category: 'advisory',
    ends: getTimestamp('20:00'),
    vtec: {action, eventKey: 'KTSA.WI.Y.0003'},
    ...overrides,
  });
}

/** A Tornado Warning whose polygon contains Tulsa, in force from 13:30 to 14:15. */
export function createWarning({action = 'NEW', counties = ['OKC143'], threats = {}, ...overrides} = {}) {
  return createStatement({
    id: 'warning',
    event: 'Tornado Warning',
    category: 'warning',
    severity: 'Extreme',
    ends: getTimestamp('14:15'),
    expires: getTimestamp('14:15'),
    vtec: {action, eventKey: 'KTSA.TO.W.0042'},
    zones: createZones({county: counties}),
    polygons: POLYGONS_OVER_TULSA,
    threats: {...createAlert().threats, ...threats},
    ...overrides,
  });
}

/** A continuation of `createWarning()`, sent at 13:40. */
export function createWarningUpdate(overrides = {}) {
  return createWarning({
    id: 'update',
    action: 'CON',
    sent: getTimestamp('13:40'),
    references: ['warning'],
    ...overrides,
  });
}

/** A warning without VTEC for Tulsa County. */
export function createEvacuation(overrides = {}) {
  return createStatement({
    id: 'evacuation',
    event: 'Evacuation Immediate',
    category: 'warning',
    description: 'Leave Zone A now.',
    zones: createZones({county: ['OKC143']}),
    ...overrides,
  });
}

/** A feature in the service's wire format. */
export function createAlertFeature(properties = {}, geometry = null) {
  return {
    type: 'Feature',
    geometry,
    properties: {
      id: 'urn:oid:test.1',
      status: 'Actual',
      messageType: 'Update',
      event: 'Tornado Warning',
      severity: 'Extreme',
      headline: 'Tornado Warning issued May 19 at 1:30PM CDT by NWS Tulsa OK',
      description: 'HAZARD...Tornado.',
      instruction: 'Take cover.',
      areaDesc: 'Tulsa, OK',
      senderName: 'NWS Tulsa OK',
      sent: getTimestamp('13:30'),
      effective: getTimestamp('13:31'),
      onset: getTimestamp('13:32'),
      expires: getTimestamp('14:00'),
      ends: getTimestamp('14:15'),
      references: [{identifier: 'urn:oid:test.0'}],
      affectedZones: ['https://api.weather.gov/zones/county/OKC143'],
      geocode: {UGC: ['OKC143'], SAME: ['040143']},
      parameters: {VTEC: ['/O.CON.KTSA.TO.W.0042.000000T0000Z-260519T1915Z/'], NWSheadline: ['TORNADO NEAR TULSA']},
      ...properties,
    },
  };
}

export function getIds(alerts) {
  return alerts.map(({id}) => id);
}
