import {serveAirQuality} from 'dev/providers/airQuality';
import {serveAlertById, serveAreaAlerts, servePointAlerts, serveZoneAlerts} from 'dev/providers/alerts/alertQueries';
import {serveGeocoder} from 'dev/providers/geocoder';
import {CENSUS, GEOSERVER, type Host, NWS, OPEN_METEO} from 'dev/providers/hosts';
import {type FakeRequest, type FakeResponse, HttpError} from 'dev/providers/http';
import {serveDiscussion} from 'dev/providers/nws/discussion';
import {serveForecast, serveHourlyForecast} from 'dev/providers/nws/forecast';
import {serveGridForecast} from 'dev/providers/nws/gridForecast';
import {serveObservation} from 'dev/providers/nws/observation';
import {servePoint} from 'dev/providers/nws/points';
import {serveStations} from 'dev/providers/nws/stations';
import type {Simulation} from 'dev/providers/simulation';
import {serveRadarImage, serveRadarTimes} from 'dev/radar/wms';

interface Route {
  host: Host;
  path: RegExp;
  /** A query parameter that distinguishes this route from a later one with the same path. */
  requiredParameter?: string;
  /** The other query parameters that the handler implements. Any further parameter yields 400. */
  parameters?: string[];
  handler: (request: FakeRequest, simulation: Simulation) => FakeResponse;
}

const ACTIVE_ALERTS = {host: NWS, path: /^\/alerts\/active$/};
const ALERT_FILTERS = ['status', 'message_type', 'event', 'severity', 'urgency', 'certainty'];
const RADAR_LAYER = {host: GEOSERVER, path: /^\/geoserver\/(?:conus|alaska|hawaii|carib|guam)\/(\w+_bref_qcd)\/ows$/};
const WMS_PARAMETERS = ['service', 'version', 'request'];

function createGridpointPath(suffix: string): RegExp {
  return new RegExp(`^/gridpoints/([A-Z]{3})/(\\d+),(\\d+)${suffix}$`);
}

const ROUTES = {
  points: {host: NWS, path: /^\/points\/([^/]+)$/, handler: servePoint},
  forecast: {host: NWS, path: createGridpointPath('/forecast'), parameters: ['units'], handler: serveForecast},
  hourly: {
    host: NWS,
    path: createGridpointPath('/forecast/hourly'),
    parameters: ['units'],
    handler: serveHourlyForecast,
  },
  gridForecast: {host: NWS, path: createGridpointPath(''), handler: serveGridForecast},
  stations: {host: NWS, path: createGridpointPath('/stations'), parameters: ['limit'], handler: serveStations},
  observation: {host: NWS, path: /^\/stations\/([^/]+)\/observations\/latest$/, handler: serveObservation},
  pointAlerts: {...ACTIVE_ALERTS, requiredParameter: 'point', parameters: ALERT_FILTERS, handler: servePointAlerts},
  zoneAlerts: {...ACTIVE_ALERTS, requiredParameter: 'zone', parameters: ALERT_FILTERS, handler: serveZoneAlerts},
  areaAlerts: {...ACTIVE_ALERTS, parameters: ['area', ...ALERT_FILTERS], handler: serveAreaAlerts},
  alertById: {host: NWS, path: /^\/alerts\/([^/]+)$/, handler: serveAlertById},
  discussion: {host: NWS, path: /^\/products\/types\/AFD\/locations\/([^/]+)\/latest$/, handler: serveDiscussion},
  airQuality: {
    host: OPEN_METEO,
    path: /^\/v1\/air-quality$/,
    parameters: ['latitude', 'longitude', 'current', 'hourly', 'timeformat', 'forecast_days'],
    handler: serveAirQuality,
  },
  geocoder: {
    host: CENSUS,
    path: /^\/geocoder\/locations\/onelineaddress$/,
    parameters: ['address', 'benchmark', 'format'],
    handler: serveGeocoder,
  },
  radarImage: {
    ...RADAR_LAYER,
    requiredParameter: 'bbox',
    parameters: [...WMS_PARAMETERS, 'layers', 'styles', 'crs', 'width', 'height', 'format', 'transparent', 'time'],
    handler: serveRadarImage,
  },
  radarTimes: {...RADAR_LAYER, parameters: WMS_PARAMETERS, handler: serveRadarTimes},
} satisfies Record<string, Route>;

export type Endpoint = keyof typeof ROUTES;
export const ENDPOINTS = Object.keys(ROUTES) as Endpoint[];

export function findHost({origin}: URL): Host | undefined {
  return Object.values(ROUTES).find(({host}) => host.origin === origin)?.host;
}

export function findEndpoint({origin, pathname, searchParams}: URL): Endpoint | undefined {
  return ENDPOINTS.find(endpoint => {
    const {host, path, requiredParameter}: Route = ROUTES[endpoint];
    return host.origin === origin && path.test(pathname) && (!requiredParameter || searchParams.has(requiredParameter));
  });
}

/** Calls the handler of the route that matches `url`. Throws `HttpError` for a request that the provider refuses. */
export function routeRequest(url: URL, now: number, simulation: Simulation): FakeResponse {
  const endpoint = findEndpoint(url);
  if (!endpoint) {
    throw new HttpError(404, `No route matches the path ${url.pathname}`);
  }
  const {path, requiredParameter, parameters = [], handler}: Route = ROUTES[endpoint];
  const unknownName = [...url.searchParams.keys()].find(name => ![requiredParameter, ...parameters].includes(name));
  if (unknownName !== undefined) {
    throw new HttpError(400, `Unknown query parameter "${unknownName}"`);
  }
  const pathParams = (path.exec(url.pathname) ?? []).slice(1).map(decodeURIComponent);
  return handler({pathParams, query: url.searchParams, now}, simulation);
}
