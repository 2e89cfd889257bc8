import {encodeNameEntry, encodeZipCodeEntry, type PlaceIndex} from 'geocoding/indexFormat';
import {createTable, findLowerBound} from 'geocoding/sortedTable';
import {parseArea} from 'scripts/gazetteer/censusAreas';
import {addCensusPlace} from 'scripts/gazetteer/censusPlaces';
import {addCensusSubdivision} from 'scripts/gazetteer/censusSubdivisions';
import {addGeoNamesCities} from 'scripts/gazetteer/geoNamesCities';
import {addNicknames} from 'scripts/gazetteer/nicknames';
import {PlaceCatalog, type PlaceRecord} from 'scripts/gazetteer/placeCatalog';
import {getRankingPopulation, hasCopiedPopulation} from 'scripts/gazetteer/population';
import {getTerritoryPostalCodes, parsePostalCodes, type PostalCode} from 'scripts/gazetteer/postalCodes';
import {getLargestCitiesOfStates, getSearchKeys} from 'scripts/gazetteer/searchKeys';
import type {SourceTables} from 'scripts/gazetteer/sourceFiles';
import {getVicinities} from 'scripts/gazetteer/vicinities';
import {linkZipCode} from 'scripts/gazetteer/zipCodes';

function encodeNameRows(
  places: readonly PlaceRecord[],
  postalCodes: readonly PostalCode[],
): Map<PlaceRecord, string[]> {
  const vicinities = getVicinities(places, postalCodes);
  const largestCities = getLargestCitiesOfStates(places);
  return new Map(
    places.map(place => {
      const fields = {...place, population: getRankingPopulation(place), vicinity: vicinities.get(place) ?? ''};
      return [place, getSearchKeys(place, largestCities).map(key => encodeNameEntry({...fields, ...key}))];
    }),
  );
}

/** The first source that lists a place supplies its coordinates, so the sources are added in order of accuracy. */
export function buildPlaceIndex(sources: SourceTables): PlaceIndex {
  const catalog = new PlaceCatalog();
  addGeoNamesCities(catalog, sources.geoNamesCities);
  addNicknames(catalog);
  sources.censusPlaces.forEach(row => addCensusPlace(catalog, row));
  sources.censusSubdivisions.forEach(row => addCensusSubdivision(catalog, row));

  const postalCodes = [...parsePostalCodes(sources.geoNamesPostalCodes), ...getTerritoryPostalCodes(sources)];
  const zipCodeAreas = new Map(sources.censusZipCodeAreas.map(row => [row[0], parseArea(row)]));
  const zipCodes = postalCodes.map(postalCode =>
    linkZipCode(catalog, postalCode, zipCodeAreas.get(postalCode.zipCode)),
  );

  const places = catalog.places.filter(place => !hasCopiedPopulation(catalog, place));
  const nameRows = encodeNameRows(places, postalCodes);
  const names = createTable([...nameRows.values()].flat());
  const zipCodeRows = zipCodes.map(({city, ...fields}) =>
    encodeZipCodeEntry({...fields, cityOffset: findLowerBound(names, nameRows.get(city)?.[0] ?? '')}),
  );
  return {names, zipCodes: createTable(zipCodeRows)};
}
