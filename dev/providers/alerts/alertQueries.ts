import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

import {getAlertArea} from 'dev/providers/alerts/alertArea';
import {
  type AlertMessage,
  createAlertFeature,
  createAlertId,
  getFipsOfAlertId,
} from 'dev/providers/alerts/alertFeature';
import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import {getAlertTimes} from 'dev/providers/alerts/alertTimes';
import {COUNTIES, type County, findCounty} from 'dev/providers/geography/counties';
import {getCountyOffice} from 'dev/providers/geography/offices';
import {type FakeRequest, type FakeResponse, getListParameter, HttpError} from 'dev/providers/http';
import {formatUtcTimestamp} from 'dev/providers/localTime';
import {createGeoJsonResponse, parsePoint} from 'dev/providers/nws/wireFormat';
import {type AlertIssuance, getAlertIssuances, type Simulation} from 'dev/providers/simulation';

const ZONE_CODE_PATTERN = /^[A-Z]{2}[CZ]\d{3}$/;

function createMessage(issuance: AlertIssuance, county: County): AlertMessage {
  const area = getAlertArea(issuance.template, county);
  return {id: createAlertId(issuance, area), issuance, area};
}

function isSelectedByFilters({event, severity, urgency, certainty}: AlertTemplate, query: URLSearchParams): boolean {
  const fields = {status: 'actual', message_type: 'alert', event, severity, urgency, certainty};
  return Object.entries(fields).every(([name, value]) => getListParameter(query, name)?.includes(value) ?? true);
}

function getActiveMessages(simulation: Simulation, county: County, {query, now}: FakeRequest): AlertMessage[] {
  return getAlertIssuances(simulation, getCountyOffice(county))
    .filter(issuance => now < getAlertTimes(issuance).end && isSelectedByFilters(issuance.template, query))
    .map(issuance => createMessage(issuance, county));
}

function createActiveAlertsResponse(messages: AlertMessage[], {now}: FakeRequest): FakeResponse {
  const uniqueMessages = [...new Map(messages.map(message => [message.id, message])).values()];
  const features = uniqueMessages.map(createAlertFeature);
  return createGeoJsonResponse({type: 'FeatureCollection', features, updated: formatUtcTimestamp(now)});
}

/** Omits fire zone alerts, as NWS sometimes does, and polygons that miss the point. */
export function servePointAlerts(request: FakeRequest, simulation: Simulation): FakeResponse {
  const point = parsePoint(request.query.get('point') ?? '');
  const county = findCounty(point);
  if (!county) {
    throw new HttpError(400, 'Parameter "point" is invalid: out of bounds', 'InvalidParameter');
  }
  simulation.knownCounties.add(county);
  const messages = getActiveMessages(simulation, county, request)
    .filter(({issuance}) => issuance.template.zoneType !== 'fire')
    .filter(({area}) => !area.geometry || booleanPointInPolygon([point.lon, point.lat], area.geometry));
  return createActiveAlertsResponse(messages, request);
}

/** A county code also selects the alerts of its forecast zone. A zone code selects no county alert. */
export function serveZoneAlerts(request: FakeRequest, simulation: Simulation): FakeResponse {
  const codes = new Set(getListParameter(request.query, 'zone'));
  const invalidCode = [...codes].find(code => !ZONE_CODE_PATTERN.test(code));
  if (invalidCode !== undefined) {
    throw new HttpError(400, `Parameter "zone" has the invalid code "${invalidCode}"`);
  }
  const counties = COUNTIES.filter(
    ({code, forecastZone, fireZone}) => codes.has(code) || codes.has(forecastZone) || codes.has(fireZone),
  );
  counties.forEach(county => simulation.knownCounties.add(county));
  const messages = counties.flatMap(county => {
    const isSelected = {
      county: codes.has(county.code),
      forecast: codes.has(county.code) || codes.has(county.forecastZone),
      fire: codes.has(county.fireZone),
    };
    return getActiveMessages(simulation, county, request).filter(
      ({issuance}) => isSelected[issuance.template.zoneType],
    );
  });
  return createActiveAlertsResponse(messages, request);
}

export function serveAreaAlerts(request: FakeRequest, simulation: Simulation): FakeResponse {
  const states = getListParameter(request.query, 'area');
  const messages = [...simulation.knownCounties]
    .filter(({state}) => states?.includes(state) ?? true)
    .flatMap(county => getActiveMessages(simulation, county, request));
  return createActiveAlertsResponse(messages, request);
}

/** Serves ended alerts too. */
export function serveAlertById({pathParams: [id = '']}: FakeRequest, simulation: Simulation): FakeResponse {
  const fips = getFipsOfAlertId(id);
  const county = COUNTIES.find(candidate => candidate.fips === fips);
  const messages =
    county && getAlertIssuances(simulation, getCountyOffice(county)).map(issuance => createMessage(issuance, county));
  const message = messages?.find(candidate => candidate.id === id);
  if (!message) {
    throw new HttpError(404, `No alert has the id ${id}`);
  }
  return createGeoJsonResponse(createAlertFeature(message));
}
