import {parseRecords, type PersistentStore, type StoredFormat} from 'storage/persistentStore';
import {type Coordinates, CURRENT_LOCATION_ID, type SavedLocation, savedLocationSchema} from 'types/location';
import {roundCoordinates} from 'utils/coordinates';
import {createId} from 'utils/id';

/** The locations in the user's order. The list always contains the current location. */
export type LocationStore = PersistentStore<SavedLocation[]>;

/** The values of the memory-only fields of the current location while its position is unknown. */
export const UNKNOWN_POSITION = {coordinates: null, grid: null, pointCheckedAt: null};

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
export function createSavedLocation(place: {name: string; coordinates: Coordinates}, now: number): SavedLocation {
  return {
    ...INITIAL_CURRENT_LOCATION,
    id: createId(),
    name: place.name,
    isCurrent: false,
    createdAt: new Date(now).toISOString(),
    coordinates: roundCoordinates(place.coordinates, 4),
  };
}

export function findLocation(store: LocationStore, locationId: string): SavedLocation | undefined {
  return store.getState().find(location => location.id === locationId);
}

/** Does nothing when the location has been deleted. */
export function updateLocation(store: LocationStore, locationId: string, changes: Partial<SavedLocation>): void {
  store.update(locations =>
    locations.map(location => (location.id === locationId ? {...location, ...changes} : location)),
  );
}
