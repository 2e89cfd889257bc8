import {shallow} from 'zustand/vanilla/shallow';

import {parseRecords, type PersistentStore, type StoredFormat} from 'storage/persistentStore';
import {
  type Coordinates,
  CURRENT_LOCATION_ID,
  MAX_SAVED_LOCATIONS,
  type SavedLocation,
  savedLocationSchema,
} from 'types/location';
import type {Place} from 'types/place';
import {roundCoordinates} from 'utils/coordinates';
import {createId} from 'utils/id';

/** The locations in the user's order. The list always contains the current location. */
export type LocationStore = PersistentStore<SavedLocation[]>;

type NamedPlace = Pick<Place, 'name' | 'coordinates'>;

/** The values of the memory-only fields of the current location while its position is unknown. */
export const UNKNOWN_POSITION = {coordinates: null, isPositionUncertain: true, grid: null, pointCheckedAt: null};

const INITIAL_CURRENT_LOCATION: SavedLocation = {
  id: CURRENT_LOCATION_ID,
  name: 'Current location',
  isCurrent: true,
  monitorAlerts: false,
  createdAt: new Date(0).toISOString(),
  area: null,
  stationId: null,
  ...UNKNOWN_POSITION,
};

export const LOCATIONS_FORMAT: StoredFormat<SavedLocation[]> = {
  key: 'locations',
  version: 1,
  defaultValue: [INITIAL_CURRENT_LOCATION],
  parse: data => {
    const {value, isComplete} = parseRecords(data, savedLocationSchema);
    const hasCurrentLocation = value.some(location => location.isCurrent);
    return {value: hasCurrentLocation ? value : [INITIAL_CURRENT_LOCATION, ...value], isComplete};
  },
  redact: locations => locations.map(location => (location.isCurrent ? {...location, ...UNKNOWN_POSITION} : location)),
};

/** Returns a record whose point has not been looked up yet. */
export function createSavedLocation(place: NamedPlace, now: number): SavedLocation {
  return {
    ...INITIAL_CURRENT_LOCATION,
    id: createId(),
    name: place.name,
    isCurrent: false,
    isPositionUncertain: false,
    createdAt: new Date(now).toISOString(),
    coordinates: roundCoordinates(place.coordinates),
  };
}

export function findLocation(store: LocationStore, locationId: string): SavedLocation | undefined {
  return store.getState().find(location => location.id === locationId);
}

/** Does nothing when the location has been deleted or already has these values. */
export function updateLocation(store: LocationStore, locationId: string, changes: Partial<SavedLocation>): void {
  const location = findLocation(store, locationId);
  if (location && !shallow(location, {...location, ...changes})) {
    store.update(locations => locations.with(locations.indexOf(location), {...location, ...changes}));
  }
}

export function countSavedLocations(locations: SavedLocation[]): number {
  return locations.filter(location => !location.isCurrent).length;
}

export function isLocationLimitReached(locations: SavedLocation[]): boolean {
  return countSavedLocations(locations) >= MAX_SAVED_LOCATIONS;
}

/** Matches by coordinates, because the user can change a name. The current location never matches. */
export function findSavedLocationAt(locations: SavedLocation[], {lat, lon}: Coordinates): SavedLocation | undefined {
  return locations.find(
    ({isCurrent, coordinates}) => !isCurrent && coordinates?.lat === lat && coordinates.lon === lon,
  );
}

export function canAddPlace(locations: SavedLocation[], place: NamedPlace): boolean {
  return !isLocationLimitReached(locations) && !findSavedLocationAt(locations, place.coordinates);
}

/** Appends `place` unless it is saved already, and returns its location. Returns undefined when the list is full. */
export function savePlace(store: LocationStore, place: NamedPlace, now: number): SavedLocation | undefined {
  if (canAddPlace(store.getState(), place)) {
    store.update(locations => [...locations, createSavedLocation(place, now)]);
  }
  return findSavedLocationAt(store.getState(), place.coordinates);
}

export function moveLocation(store: LocationStore, locationId: string, toIndex: number): void {
  store.update(locations => {
    const movedLocations = locations.filter(({id}) => id === locationId);
    const otherLocations = locations.filter(({id}) => id !== locationId);
    return [...otherLocations.slice(0, toIndex), ...movedLocations, ...otherLocations.slice(toIndex)];
  });
}

/** Does nothing for the current location. */
export function removeLocation(store: LocationStore, locationId: string): void {
  store.update(locations => locations.filter(({id, isCurrent}) => isCurrent || id !== locationId));
}
