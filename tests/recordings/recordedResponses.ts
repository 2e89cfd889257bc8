import {listRecordings, readRecording} from 'tests/recordings/readRecording';

/** The names of the responses of each endpoint. A name is a file path, or `path#key` for a response in a bundle. */
const NAME_PATTERNS = {
  point: /\/points[/.]|#points$/,
  forecast: /\/forecast\.json|\/forecasts\/|#forecast$/,
  hourly: /\/forecast-hourly\.json|#hourly$/,
  grid: /\/gridpoint|#grid$/,
  stations: /\/stations\.json|#stations$/,
  observation: /[/#]observation/,
  discussion: /\/afd(-[A-Z]{3})?\.json|#afd$/,
  airQuality: /^open_meteo\/|#aq$/,
};

/**
 * The Denver and bundle station lists were trimmed of `geometry`, which every complete list has. A station takes the
 * geometry of its recorded observation. One without an observation takes that of the previous station, or of `point`.
 */
function restoreStationGeometry(stations, point, observations = {}) {
  let geometry = point.geometry;
  for (const feature of stations.features) {
    geometry = observations[feature.properties.stationIdentifier]?.body.geometry ?? geometry;
    feature.geometry = geometry;
  }
}

function readBundleResponses(path) {
  const {observations = {}, ...responses} = readRecording(path).responses;
  if (responses.stations) {
    restoreStationGeometry(responses.stations.body, responses.points.body, observations);
  }
  return [
    ...Object.entries(responses).map(([key, response]) => ({name: `${path}#${key}`, ...response})),
    ...Object.entries(observations).map(([id, response]) => ({name: `${path}#observation-${id}`, ...response})),
  ];
}

function readResponses(path) {
  if (path.startsWith('nws/bundles')) {
    return readBundleResponses(path);
  }
  const body = readRecording(path);
  if (path === 'nws/denver-co-2026-10-07/stations.json') {
    restoreStationGeometry(body, readRecording('nws/denver-co-2026-10-07/points.json'));
  }
  return [{name: path, status: body.status ?? 200, body}];
}

function getEndpoint({name, status}) {
  if (status !== 200) {
    return 'error';
  }
  return Object.keys(NAME_PATTERNS).find(endpoint => NAME_PATTERNS[endpoint].test(name)) ?? 'other';
}

/** Every recorded response except the alerts. */
const RESPONSES = listRecordings(/^(nws|open_meteo)\/(?!.*alerts).*\.json$/)
  .flatMap(readResponses)
  .filter(({name}) => !name.endsWith('#alerts'));

/** Returns each `{name, status, body}` of `endpoint`: a key of NAME_PATTERNS, `error` or `other`. */
export function listResponses(endpoint) {
  return RESPONSES.filter(response => getEndpoint(response) === endpoint);
}

/** Returns the body of the first response of `endpoint` whose name contains `namePart`. */
export function getResponseBody(endpoint, namePart) {
  return listResponses(endpoint).find(({name}) => name.includes(namePart)).body;
}
