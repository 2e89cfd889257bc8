import type {CensusArea} from 'scripts/gazetteer/censusAreas';
import {findNearest, type PlaceCatalog, type PlaceRecord} from 'scripts/gazetteer/placeCatalog';
import type {PostalCode} from 'scripts/gazetteer/postalCodes';
import type {Coordinates} from 'types/location';
import {getDistanceKm} from 'utils/coordinates';

interface ZipCodeRecord {
  zipCode: string;
  coordinates: Coordinates;
  city: PlaceRecord;
}

/** Rural ZIP codes in the West lie this far from their post office. */
const CITY_RADIUS_KM = 75;
const ALTERNATE_NAME_RADIUS_KM = 3;
const MIN_CONFLICT_DISTANCE_KM = 5;

/** Returns the GeoNames point, preceded by the Census point where the two conflict. Each source has some wrong ones. */
function getCandidatePoints(postalCode: PostalCode, area: CensusArea | undefined): [PostalCode, ...PostalCode[]] {
  const isConflict =
    area && getDistanceKm(postalCode.coordinates, area.coordinates) > Math.max(MIN_CONFLICT_DISTANCE_KM, area.extentKm);
  return isConflict ? [{...postalCode, coordinates: area.coordinates}, postalCode] : [postalCode];
}

function findCity(catalog: PlaceCatalog, point: PostalCode): PlaceRecord | undefined {
  return (
    findNearest(catalog.findByName(point), point.coordinates, CITY_RADIUS_KM) ??
    findNearest(catalog.findByAlternateName(point), point.coordinates, ALTERNATE_NAME_RADIUS_KM)
  );
}

function addCity(catalog: PlaceCatalog, {name, stateCode, coordinates, county}: PostalCode): PlaceRecord {
  return catalog.addPlace({name, stateCode, coordinates, countyCode: county?.code ?? null});
}

/** Links a ZIP code to its city, which is added to `catalog` if only the postal data knows it. */
export function linkZipCode(
  catalog: PlaceCatalog,
  postalCode: PostalCode,
  area: CensusArea | undefined,
): ZipCodeRecord {
  const points = getCandidatePoints(postalCode, area);
  const city = points.map(point => findCity(catalog, point)).find(Boolean) ?? addCity(catalog, points[0]);
  catalog.addAlias(city, postalCode.name);
  city.hasZipCode = true;
  const {coordinates} = findNearest(points, city.coordinates) ?? postalCode;
  return {zipCode: postalCode.zipCode, coordinates, city};
}
