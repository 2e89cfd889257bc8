import {discardWeather} from 'network/queries/cache';
import {refreshWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import type {PermissionStatus} from 'services/deviceServices';
import {findLocation, UNKNOWN_POSITION, updateLocation} from 'storage/locations';
import {type Coordinates, CURRENT_LOCATION_ID} from 'types/location';
import {getDistanceKm, roundCoordinates} from 'utils/coordinates';
import {SECOND_MS} from 'utils/time';
import {rejectAfterTimeout} from 'utils/timeout';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
/** A smaller difference between two positions is measurement noise. */
const MIN_MOVE_KM = 0.25;
/** After a longer move the old weather is discarded at once, before the point lookup names the new area. */
const MAX_SAME_AREA_KM = 25;

function discardCurrentArea(runtime: Runtime): void {
  discardWeather(runtime, CURRENT_LOCATION_ID);
  updateLocation(runtime.storage.locations, CURRENT_LOCATION_ID, {...UNKNOWN_POSITION, area: null});
}

function applyCoordinates(runtime: Runtime, coordinates: Coordinates): void {
  const previousCoordinates = findLocation(runtime.storage.locations, CURRENT_LOCATION_ID)?.coordinates;
  const distanceKm = previousCoordinates ? getDistanceKm(previousCoordinates, coordinates) : 0;
  const hasMoved = distanceKm >= MIN_MOVE_KM;
  if (distanceKm > MAX_SAME_AREA_KM) {
    discardCurrentArea(runtime);
  }
  if (hasMoved || !previousCoordinates) {
    updateLocation(runtime.storage.locations, CURRENT_LOCATION_ID, {...UNKNOWN_POSITION, coordinates});
  }
  // The point lookup runs even when another location is on screen, because monitoring follows its zone codes.
  void refreshWeather(runtime, CURRENT_LOCATION_ID, hasMoved ? {isForced: true} : {sources: []});
}

async function readPosition(runtime: Runtime, permission: PermissionStatus): Promise<void> {
  const {services, positionStatus} = runtime;
  if (permission !== 'granted') {
    discardCurrentArea(runtime);
    positionStatus.setState(permission);
    return;
  }
  positionStatus.setState(status => (status === 'available' ? status : 'locating'));
  try {
    const coordinates = await rejectAfterTimeout(services.position.getCoordinates(), POSITION_TIMEOUT_MS);
    applyCoordinates(runtime, roundCoordinates(coordinates, 4));
    positionStatus.setState('available');
  } catch {
    positionStatus.setState('unavailable');
  }
}

/** Reads the permission and the position into the current location, without a prompt. */
export async function updatePosition(runtime: Runtime): Promise<void> {
  await readPosition(runtime, await runtime.services.position.getPermission());
}

/** Shows the permission prompt where the system allows it. Resolves with the answer, before the position is read. */
export async function requestPosition(runtime: Runtime): Promise<PermissionStatus> {
  const permission = await runtime.services.position.requestPermission();
  void readPosition(runtime, permission);
  return permission;
}
