/** Features that are in force by the real clock, which the relay's process uses. */
import {createAlertFeature} from 'tests/support/alerts';
import {MINUTE_MS} from 'utils/time';

export function getTimestampIn(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** `zones` are paths such as `county/OKC143`. */
export function createTornadoWarning({
  action = 'NEW',
  eventKey = 'KTSA.TO.W.0042',
  zones = ['county/OKC143'],
  parameters = {},
  ...properties
} = {}) {
  const sent = getTimestampIn(-MINUTE_MS);
  const ends = getTimestampIn(30 * MINUTE_MS);
  return createAlertFeature({
    id: 'tornado',
    sent,
    effective: sent,
    onset: sent,
    expires: ends,
    ends,
    references: [],
    affectedZones: zones.map(zone => `https://api.weather.gov/zones/${zone}`),
    parameters: {VTEC: [`/O.${action}.${eventKey}.000000T0000Z-000000T0000Z/`], ...parameters},
    ...properties,
  });
}

/** Continues `createTornadoWarning()`. */
export function createTornadoUpdate(overrides = {}) {
  const references = [{identifier: 'tornado'}];
  return createTornadoWarning({id: 'update', action: 'CON', sent: getTimestampIn(0), references, ...overrides});
}

export function createWindAdvisory(overrides = {}) {
  return createTornadoWarning({
    id: 'wind',
    event: 'Wind Advisory',
    headline: null,
    severity: 'Moderate',
    eventKey: 'KTSA.WI.Y.0003',
    zones: ['forecast/OKZ060'],
    ...overrides,
  });
}

/** No test device monitors its zone. It keeps a feed from being empty. */
export function createDistantAdvisory() {
  return createWindAdvisory({id: 'distant', eventKey: 'PAFC.WI.Y.0001', zones: ['forecast/AKZ701']});
}
