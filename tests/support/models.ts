/** Model factories. Each returns a valid, unremarkable value with `overrides` applied. */

export const DENVER_COORDINATES = {lat: 39.7392, lon: -104.9847};
export const DENVER_GRID = {gridId: 'BOU', gridX: 63, gridY: 62};
export const DENVER_STATION = {id: 'KDEN', name: 'Denver International Airport', distanceKm: 10};
export const DENVER_ZONES = {forecastZone: 'COZ040', county: 'COC031', fireZone: 'COZ240'};

export function createLocation(overrides = {}) {
  return {
    id: 'denver',
    name: 'Denver, CO',
    isCurrent: false,
    monitorAlerts: false,
    createdAt: '2026-05-01T00:00:00Z',
    coordinates: DENVER_COORDINATES,
    area: {zones: DENVER_ZONES, timeZone: 'America/Denver', officeId: 'BOU', nearestTown: 'Denver, CO'},
    grid: DENVER_GRID,
    pointCheckedAt: '2026-05-19T12:00:00Z',
    stationId: null,
    ...overrides,
  };
}

export function createAlert(overrides = {}) {
  return {
    id: 'urn:oid:test.1',
    event: 'Wind Advisory',
    severity: 'Moderate',
    category: 'advisory',
    headline: 'Wind Advisory issued May 19 by NWS Denver CO',
    summary: null,
    description: '* WHAT...West winds 25 to 35 mph.',
    instruction: null,
    areaDesc: 'Denver, CO',
    sender: 'NWS Denver CO',
    sent: '2026-05-19T12:00:00-06:00',
    onset: '2026-05-19T12:00:00-06:00',
    ends: '2026-05-19T20:00:00-06:00',
    expires: '2026-05-19T20:00:00-06:00',
    timeZoneAbbreviation: null,
    messageType: 'Alert',
    references: [],
    vtec: null,
    zones: {forecast: ['COZ040'], county: [], fire: []},
    polygons: [],
    threats: {windGustMph: null, hailInches: null, tornado: null, damage: null},
    ...overrides,
  };
}

export function createPeriod(overrides = {}) {
  return {
    number: 1,
    name: 'Today',
    startTime: '2026-05-19T06:00:00-06:00',
    endTime: '2026-05-19T18:00:00-06:00',
    isDaytime: true,
    tempF: 78,
    precipPct: 0,
    shortText: 'Sunny',
    detailedText: 'Sunny, with a high near 78.',
    condition: 'few',
    ...overrides,
  };
}

export function createHourlyPoint(overrides = {}) {
  return {
    startTime: '2026-05-19T13:00:00-06:00',
    isDaytime: true,
    tempF: 72,
    precipPct: 0,
    shortText: 'Sunny',
    condition: 'few',
    humidityPct: 40,
    windMph: 5,
    windDirDeg: 180,
    ...overrides,
  };
}

export function createObservation(overrides = {}) {
  return {
    stationId: 'KDEN',
    stationName: 'Denver International Airport',
    stationDistanceKm: 10,
    observedAt: '2026-05-19T13:30:00-06:00',
    tempC: 20,
    dewpointC: 5,
    humidityPct: 37,
    windKmh: 10,
    windGustKmh: null,
    windDirDeg: 180,
    pressurePa: 101_320,
    visibilityKm: 16.09,
    text: 'Clear',
    condition: 'skc',
    ...overrides,
  };
}
