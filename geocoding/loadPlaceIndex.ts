import type {PlaceIndex} from 'geocoding/indexFormat';

/** Returns the bundled index. The first call evaluates its module, and later calls return the same object. */
export function loadPlaceIndex(): PlaceIndex {
  // An import would evaluate the index at start-up.
  return require('assets/placeIndex.json') as PlaceIndex;
}
