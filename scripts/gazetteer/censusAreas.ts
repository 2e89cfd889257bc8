import type {NamedPoint} from 'scripts/gazetteer/placeCatalog';
import {readCoordinates, type SourceRow} from 'scripts/gazetteer/sourceFiles';
import type {Coordinates} from 'types/location';

export interface CensusArea {
  /** A point inside the boundary. It can lie far from the center of town: San Francisco's is 54 km offshore. */
  coordinates: Coordinates;
  /** The side of a square of the same area. */
  extentKm: number;
}

export type NamedCensusArea = CensusArea & NamedPoint;
export type Subdivision = NamedCensusArea & {countyCode: string};

/** The functional status of a place without a government. */
const STATISTICAL_ENTITY_STATUS = 'S';

/** Every Gazetteer file ends in land and water area in m², the same in square miles, latitude and longitude. */
export function parseArea(row: SourceRow): CensusArea {
  const areaM2 = Number(row.at(-6)) + Number(row.at(-5));
  return {coordinates: readCoordinates(row, row.length - 2), extentKm: Math.sqrt(areaM2) / 1000};
}

/** `name` is the legal name, such as `Denver city`. */
export function parsePlace(row: SourceRow): NamedCensusArea & {isIncorporated: boolean} {
  const [stateCode = '', , , name = '', , functionalStatus] = row;
  return {...parseArea(row), name, stateCode, isIncorporated: functionalStatus !== STATISTICAL_ENTITY_STATUS};
}

/** `name` is the legal name, such as `Natick town`. */
export function parseSubdivision(row: SourceRow): Subdivision {
  const [stateCode = '', geoId = '', , name = ''] = row;
  return {...parseArea(row), name, stateCode, countyCode: geoId.slice(2, 5)};
}
