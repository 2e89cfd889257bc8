import {discardWeather} from 'network/queries/cache';
import {ALERT_SOURCES, type RefreshOptions, refreshWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import type {PermissionStatus, Position} from 'services/deviceServices';
import {findLocation, UNKNOWN_POSITION, updateLocation} from 'storage/locations';
import {CURRENT_LOCATION_ID} from 'types/location';
import {getDistanceKm, roundCoordinates} from 'utils/coordinates';
import {clampValue} from 'utils/math';
import {isFresh, MINUTE_MS, SECOND_MS} from 'utils/time';
import {rejectAfterTimeout} from 'utils/timeout';
import {getLastKnownZones} from 'weather/savedLocation';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
/** A smaller difference between two positions is measurement noise. */
const MIN_MOVE_KM = 0.25;
/** After a longer move the old weather is discarded at once, before the point lookup names the new area. */
const MAX_SAME_AREA_KM = 25;
/** An older or less accurate position cannot show that the device is outside a warning's polygon. */
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
const MAX_POSITION_ERROR_KM = 1;

/** `poll` is the periodic read while the app stays open. It shows no progress, and a move forces only the alerts. */
type PositionTrigger = 'user' | 'poll';

function discardCurrentArea(runtime: Runtime, {keepsMonitoring}: {keepsMonitoring: boolean}): void {
  const location = findLocation(runtime.storage.locations, CURRENT_LOCATION_ID);
  const previousZones = keepsMonitoring && location?.monitorAlerts ? getLastKnownZones(location) : null;
  discardWeather(runtime, CURRENT_LOCATION_ID);
  updateLocation(runtime.storage.locations, CURRENT_LOCATION_ID, {...UNKNOWN_POSITION, area: null, previousZones});
}

function getRefreshOptions({storage}: Runtime, hasMoved: boolean, trigger: PositionTrigger): RefreshOptions {
  if (trigger === 'poll') {
    return {sources: hasMoved ? ALERT_SOURCES : [], isForced: hasMoved};
  }
  const isSelected = storage.settings.getState().selectedLocationId === CURRENT_LOCATION_ID;
  // With no sources, the point lookup still runs, because monitoring follows its zone codes.
  return hasMoved || isSelected ? {isForced: hasMoved} : {sources: []};
}

function applyPosition(runtime: Runtime, position: Position, trigger: PositionTrigger): void {
  const {locations} = runtime.storage;
  const coordinates = roundCoordinates(position.coordinates);
  const previousCoordinates = findLocation(locations, CURRENT_LOCATION_ID)?.coordinates;
  const distanceKm = previousCoordinates ? getDistanceKm(previousCoordinates, coordinates) : 0;
  // A difference within the position's own error does not show a move.
  const hasMoved = distanceKm >= clampValue(position.errorKm, MIN_MOVE_KM, MAX_SAME_AREA_KM);
  if (distanceKm > MAX_SAME_AREA_KM) {
    discardCurrentArea(runtime, {keepsMonitoring: true});
  }
  // New coordinates invalidate the grid cell and the point lookup.
  const coordinateChanges = hasMoved || !previousCoordinates ? {...UNKNOWN_POSITION, coordinates} : {};
  updateLocation(locations, CURRENT_LOCATION_ID, {
    ...coordinateChanges,
    isPositionUncertain: position.errorKm > MAX_POSITION_ERROR_KM,
  });
  void refreshWeather(runtime, CURRENT_LOCATION_ID, getRefreshOptions(runtime, hasMoved, trigger));
}

async function readPosition(runtime: Runtime, trigger: PositionTrigger): Promise<void> {
  const {services, storage, position} = runtime;
  const {status, readAt} = position.getState();
  const isRecent = readAt !== null && isFresh(readAt, services.clock.getTime(), MAX_POSITION_AGE_MS);
  if (!isRecent) {
    updateLocation(storage.locations, CURRENT_LOCATION_ID, {isPositionUncertain: true});
  }
  if (trigger === 'user' && !(isRecent && status === 'available')) {
    position.setState({status: 'locating'});
  }
  try {
    applyPosition(runtime, await rejectAfterTimeout(services.position.getPosition(), POSITION_TIMEOUT_MS), trigger);
    position.setState({status: 'available', readAt: services.clock.getTime()});
  } catch {
    position.setState({status: 'unavailable'});
  }
}

async function applyPermission(
  runtime: Runtime,
  permission: PermissionStatus | 'unavailable',
  trigger: PositionTrigger,
): Promise<void> {
  if (permission === 'granted') {
    await readPosition(runtime, trigger);
    return;
  }
  if (permission !== 'unavailable') {
    // A one-time grant lapses to `undetermined`. That is not a denial, so the last area stays monitored.
    discardCurrentArea(runtime, {keepsMonitoring: permission === 'undetermined'});
  }
  runtime.position.setState({status: permission});
}

/** Reads the permission and the position into the current location, without a prompt. Never rejects. */
export async function updatePosition(runtime: Runtime, trigger: PositionTrigger = 'user'): Promise<void> {
  const permission = await runtime.services.position.getPermission().catch(() => 'unavailable' as const);
  await applyPermission(runtime, permission, trigger);
}

/** Shows the permission prompt where the system allows it. Resolves before the position is read. Never rejects. */
export async function requestPosition(runtime: Runtime): Promise<{isGranted: boolean}> {
  const permission = await runtime.services.position.requestPermission().catch(() => 'unavailable' as const);
  void applyPermission(runtime, permission, 'user');
  return {isGranted: permission === 'granted'};
}
