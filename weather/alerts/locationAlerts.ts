import type {Alert} from 'types/alert';
import type {Coordinates, ZoneCodes} from 'types/location';
import type {Snapshot} from 'types/snapshot';
import {MINUTE_MS} from 'utils/time';
import {collapseAlerts} from 'weather/alerts/collapse';
import {getEventKey} from 'weather/alerts/eventKey';
import {compareAlerts} from 'weather/alerts/ordering';
import {hasAlertEnded, isAlertActive, isCancellation} from 'weather/alerts/validity';
import {getAlertZoneKeys, isAddressedTo, isInsideWarnedPolygon} from 'weather/alerts/warnedArea';

/**
 * The service caches each response for 30 s and a request can be retried, so of two responses fetched within this
 * interval the later one can have the older content.
 */
const RESPONSE_SKEW_MS = 2 * MINUTE_MS;

const LOCATION_ZONE_KEY = 'location';

interface LocationAlertsInput {
  pointAlerts: Snapshot<Alert[]> | undefined;
  zoneAlerts: Snapshot<Alert[]> | undefined;
  coordinates: Coordinates | null;
  /** The codes that `zoneAlerts` was requested for. */
  zones: ZoneCodes | null;
  now: number;
}

/** Each list is in display order, and an alert is in one list at most. */
export interface LocationAlerts {
  active: Alert[];
  /** Active in the location's county or zone, with a polygon that excludes the location. */
  elsewhere: Alert[];
  /** Past `expires` but not ended, and no recent response confirms or refutes them. */
  lastKnown: Alert[];
}

/** What the two responses and the location imply about one message. */
interface ClassifiedAlert {
  alert: Alert;
  isInPointResponse: boolean;
  isInZoneResponse: boolean;
  /** `unknown` when the message names no zones or the location's zones are unknown. */
  zoneRelation: 'addressed' | 'other' | 'unknown';
  /** `unknown` when the location's coordinates are unknown. */
  polygonRelation: 'inside' | 'outside' | 'noPolygon' | 'unknown';
}

function getZoneRelation(alert: Alert, zones: ZoneCodes | null): ClassifiedAlert['zoneRelation'] {
  if (!zones || getAlertZoneKeys(alert).length === 0) {
    return 'unknown';
  }
  return isAddressedTo(alert, zones) ? 'addressed' : 'other';
}

function getPolygonRelation(alert: Alert, coordinates: Coordinates | null): ClassifiedAlert['polygonRelation'] {
  if (alert.polygons.length === 0) {
    return 'noPolygon';
  }
  if (!coordinates) {
    return 'unknown';
  }
  return isInsideWarnedPolygon(alert, coordinates) ? 'inside' : 'outside';
}

function classifyAlerts({pointAlerts, zoneAlerts, coordinates, zones}: LocationAlertsInput): ClassifiedAlert[] {
  const pointAlertsById = new Map(pointAlerts?.data.map(alert => [alert.id, alert]));
  const zoneAlertsById = new Map(zoneAlerts?.data.map(alert => [alert.id, alert]));
  const alertsById = new Map([...pointAlertsById, ...zoneAlertsById]);
  return [...alertsById.values()].map(alert => ({
    alert,
    isInPointResponse: pointAlertsById.has(alert.id),
    isInZoneResponse: zoneAlertsById.has(alert.id),
    zoneRelation: getZoneRelation(alert, zones),
    polygonRelation: getPolygonRelation(alert, coordinates),
  }));
}

/**
 * A county query also returns the alerts of every zone that overlaps the county. The point response and the polygon
 * override the zone codes, which are out of date after a move until the next point lookup.
 */
function isRelevant({isInPointResponse, zoneRelation, polygonRelation}: ClassifiedAlert): boolean {
  return isInPointResponse || polygonRelation === 'inside' || zoneRelation !== 'other';
}

/**
 * Whether the distinctly newer response omits a message that it would list if the message were in force. That is how
 * most cancellations appear. Only VTEC messages qualify, because a civil message can lack the codes that a query uses.
 */
function isWithdrawn(classifiedAlert: ClassifiedAlert, {pointAlerts, zoneAlerts}: LocationAlertsInput): boolean {
  const {alert, isInPointResponse, isInZoneResponse, zoneRelation, polygonRelation} = classifiedAlert;
  if (!pointAlerts || !zoneAlerts || !alert.vtec || isCancellation(alert) || zoneRelation !== 'addressed') {
    return false;
  }
  if (Math.abs(zoneAlerts.fetchedAt - pointAlerts.fetchedAt) < RESPONSE_SKEW_MS) {
    return false;
  }
  if (zoneAlerts.fetchedAt > pointAlerts.fetchedAt) {
    return !isInZoneResponse;
  }
  // The point query can omit fire zone alerts.
  const isExpectedAtPoint = alert.zones.fire.length === 0 && ['inside', 'noPolygon'].includes(polygonRelation);
  return isExpectedAtPoint && !isInPointResponse;
}

/** The location counts as one zone, in which a message for other zones cancels and supersedes nothing. */
function removeSuperseded(classifiedAlerts: ClassifiedAlert[], zones: ZoneCodes | null): ClassifiedAlert[] {
  const collapsedAlerts = collapseAlerts(
    classifiedAlerts.map(({alert}) => alert),
    alert => (getZoneRelation(alert, zones) === 'other' ? getAlertZoneKeys(alert) : [LOCATION_ZONE_KEY]),
  );
  const currentIds = new Set(collapsedAlerts.map(({alert}) => alert.id));
  return classifiedAlerts.filter(({alert}) => currentIds.has(alert.id));
}

function getListName(classifiedAlert: ClassifiedAlert, input: LocationAlertsInput): keyof LocationAlerts | null {
  const {alert, isInPointResponse, isInZoneResponse, polygonRelation} = classifiedAlert;
  const {pointAlerts, zoneAlerts, now} = input;
  if (!isRelevant(classifiedAlert) || hasAlertEnded(alert, now)) {
    return null;
  }
  const listedAt = Math.max(
    pointAlerts && isInPointResponse ? pointAlerts.fetchedAt : -Infinity,
    zoneAlerts && isInZoneResponse ? zoneAlerts.fetchedAt : -Infinity,
  );
  const isActive = isAlertActive(alert, listedAt, now);
  if (polygonRelation === 'outside' && !isInPointResponse) {
    return isActive ? 'elsewhere' : null;
  }
  return isActive ? 'active' : 'lastKnown';
}

/** Either response can be missing or older than the other. An alert is listed unless a rule excludes it. */
export function selectLocationAlerts(input: LocationAlertsInput): LocationAlerts {
  const classifiedAlerts = removeSuperseded(
    classifyAlerts(input).filter(classifiedAlert => !isWithdrawn(classifiedAlert, input)),
    input.zones,
  );
  const lists: LocationAlerts = {active: [], elsewhere: [], lastKnown: []};
  for (const classifiedAlert of classifiedAlerts.sort((first, second) => compareAlerts(first.alert, second.alert))) {
    const listName = getListName(classifiedAlert, input);
    if (listName) {
      lists[listName].push(classifiedAlert.alert);
    }
  }
  return lists;
}

/**
 * Returns the listed message with `alertId`, or the update that replaced it.
 * `knownAlert` is the message with `alertId` if the caller has it. It identifies an update that has no `references`.
 */
export function findCurrentAlert(lists: LocationAlerts, alertId: string, knownAlert?: Alert | null): Alert | null {
  const alerts = [...lists.active, ...lists.elsewhere, ...lists.lastKnown];
  const eventKey = knownAlert && getEventKey(knownAlert);
  return (
    alerts.find(({id}) => id === alertId) ??
    alerts.find(({references}) => references.includes(alertId)) ??
    alerts.find(alert => getEventKey(alert) === eventKey) ??
    null
  );
}
