import {findNearest, type PlaceCatalog} from 'scripts/gazetteer/placeCatalog';
import {readCoordinates, type SourceRow} from 'scripts/gazetteer/sourceFiles';

const COLUMNS = {
  name: 1,
  alternateNames: 3,
  latitude: 4,
  featureCode: 7,
  country: 8,
  admin1: 10,
  admin2: 11,
  population: 14,
};

/** Abandoned places and government buildings. */
const EXCLUDED_FEATURE_CODES = ['PPLQ', 'PPLG'];
const SEAT_FEATURE_CODES = ['PPLA', 'PPLC'];
const DUPLICATE_RADIUS_KM = 8;

const CORRECTED_NAMES: Record<string, string> = {
  'Barrow, AK': 'Utqiaġvik',
  'City of Milford (balance), CT': 'Milford',
  'City of Sammamish, WA': 'Sammamish',
  'Isabel Segunda, PR': 'Vieques',
  'Lexington-Fayette, KY': 'Lexington',
  'New York City, NY': 'New York',
  'Stansbury park, UT': 'Stansbury Park',
  'The Bronx, NY': 'Bronx',
};

function getCommonName(sourceName: string, stateCode: string): string {
  const name = CORRECTED_NAMES[`${sourceName}, ${stateCode}`] ?? sourceName.replace(/(,| \().*| Colonia$/, '');
  return ['GU', 'MP'].includes(stateCode) ? name.replace(/ Village$/, '') : name;
}

function addCity(catalog: PlaceCatalog, row: SourceRow): void {
  const sourceName = row[COLUMNS.name] ?? '';
  // A territory has its own country code, which equals its USPS code.
  const isTerritory = row[COLUMNS.country] !== 'US';
  const stateCode = row[isTerritory ? COLUMNS.country : COLUMNS.admin1] ?? '';
  const city = {
    name: getCommonName(sourceName, stateCode),
    stateCode,
    coordinates: readCoordinates(row, COLUMNS.latitude),
    population: Number(row[COLUMNS.population]),
    countyCode: isTerritory ? null : (row[COLUMNS.admin2] ?? null),
  };
  if (!findNearest(catalog.findByName(city), city.coordinates, DUPLICATE_RADIUS_KM)) {
    const alternateNames = row[COLUMNS.alternateNames]?.match(/[^,]+/g) ?? [];
    catalog.addAlias(catalog.addPlace(city, alternateNames), sourceName);
  }
}

/** Adds the GeoNames cities. Of two rows for one city, the one with the larger population stays. */
export function addGeoNamesCities(catalog: PlaceCatalog, rows: readonly SourceRow[]): void {
  rows
    .filter(row => !EXCLUDED_FEATURE_CODES.includes(row[COLUMNS.featureCode] ?? ''))
    .filter(row => !row[COLUMNS.name]?.endsWith('(historical)'))
    .sort((first, second) => Number(second[COLUMNS.population]) - Number(first[COLUMNS.population]))
    .forEach(row => addCity(catalog, row));
}

/** Returns the name of the seat of the Puerto Rican municipality that has the FIPS code `countyCode`. */
export function findMunicipalitySeat(rows: readonly SourceRow[], countyCode: string): string | undefined {
  const seat = rows.find(
    row =>
      row[COLUMNS.country] === 'PR' &&
      row[COLUMNS.admin1] === countyCode &&
      SEAT_FEATURE_CODES.includes(row[COLUMNS.featureCode] ?? ''),
  );
  return seat?.[COLUMNS.name];
}
