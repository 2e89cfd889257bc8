import type {Coordinates} from 'types/location';

/** The Census geocoder rejects a longer query. */
export const MAX_QUERY_LENGTH = 100;

/** A search result: a city, a ZIP code or a street address. */
export interface Place {
  /** Identifies the place, whichever query found it. */
  key: string;
  /** `Denver`, `80202` or `400 Broad St`. */
  title: string;
  /** `Colorado`, `Denver, Colorado`, or `Orange County, New York` where a state has several places of one name. */
  subtitle: string;
  /** `title.slice(0, matchedLength)` is the part of the title that agrees with the query. */
  matchedLength: number;
  /** The name of the saved location: `Denver, CO`, `Denver, CO 80202` or `400 Broad St, Seattle, WA`. */
  name: string;
  /** Rounded to 4 decimals. */
  coordinates: Coordinates;
}
