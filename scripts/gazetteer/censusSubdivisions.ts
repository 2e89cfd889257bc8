import {parseSubdivision, type Subdivision} from 'scripts/gazetteer/censusAreas';
import {findNearest, type PlaceCatalog, type PlaceRecord} from 'scripts/gazetteer/placeCatalog';
import type {SourceRow} from 'scripts/gazetteer/sourceFiles';

/** The states where people give their town or township as their home. Elsewhere it is only an administrative unit. */
const TOWN_STATE_CODES = ['CT', 'MA', 'ME', 'NH', 'NY', 'RI', 'VT', 'WI'];
const TOWNSHIP_STATE_CODES = ['MI', 'NJ', 'OH', 'PA'];

const TOWN_SUFFIX_PATTERN = / (town|plantation|borough)$/;
const TOWNSHIP_SUFFIX_PATTERN = /( charter)? township$/;
const MIN_MERGE_RADIUS_KM = 5;

function mergeSubdivision(catalog: PlaceCatalog, {extentKm, ...fields}: Subdivision, candidates: PlaceRecord[]): void {
  const place = findNearest(candidates, fields.coordinates, MIN_MERGE_RADIUS_KM + extentKm) ?? catalog.addPlace(fields);
  place.censusStatus = 'incorporated';
  catalog.addAlias(place, fields.name);
}

function addTown(catalog: PlaceCatalog, subdivision: Subdivision): void {
  const town = {...subdivision, name: subdivision.name.replace(TOWN_SUFFIX_PATTERN, '')};
  mergeSubdivision(catalog, town, catalog.findByName(town));
}

/** Edison Township is Edison, but Lancaster Township is not the city of Lancaster, which has its own government. */
function addTownship(catalog: PlaceCatalog, subdivision: Subdivision): void {
  const shortName = subdivision.name.replace(TOWNSHIP_SUFFIX_PATTERN, '');
  const township = {...subdivision, name: `${shortName} Township`};
  const candidates = [...catalog.findByName(township), ...catalog.findByName({...township, name: shortName})];
  mergeSubdivision(
    catalog,
    township,
    candidates.filter(place => place.censusStatus !== 'incorporated'),
  );
}

/** Adds a town, a township or a borough of New York City, and ignores any other county subdivision. */
export function addCensusSubdivision(catalog: PlaceCatalog, row: SourceRow): void {
  const subdivision = parseSubdivision(row);
  if (TOWN_STATE_CODES.includes(subdivision.stateCode) && TOWN_SUFFIX_PATTERN.test(subdivision.name)) {
    addTown(catalog, subdivision);
  } else if (TOWNSHIP_STATE_CODES.includes(subdivision.stateCode) && TOWNSHIP_SUFFIX_PATTERN.test(subdivision.name)) {
    addTownship(catalog, subdivision);
  }
}
