import type {SavedLocation} from 'types/location';

/** The props of a component that loads its own data for one location. */
export interface LocationProps {
  location: SavedLocation;
}
