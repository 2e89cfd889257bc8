import {STATE_NAMES} from 'geocoding/states';
import {parseArea, parseSubdivision} from 'scripts/gazetteer/censusAreas';
import {findMunicipalitySeat} from 'scripts/gazetteer/geoNamesCities';
import {findNearest, type NamedPoint} from 'scripts/gazetteer/placeCatalog';
import {readCoordinates, type SourceRow, type SourceTables} from 'scripts/gazetteer/sourceFiles';

/** `name` is the city of the ZIP code. */
export interface PostalCode extends NamedPoint {
  zipCode: string;
  county: {code: string; name: string} | null;
}

const COLUMNS = {zipCode: 1, city: 2, stateCode: 4, countyName: 5, countyCode: 6, latitude: 9};
const PUERTO_RICO_ZIP_CODE_PATTERN = /^00[679]/;

/** No source file names the cities of these ZIP codes. */
const ISLAND_CITIES: Record<string, [name: string, stateCode: string]> = {
  '00802': ['Charlotte Amalie', 'VI'],
  '00820': ['Christiansted', 'VI'],
  '00830': ['Cruz Bay', 'VI'],
  '00840': ['Frederiksted', 'VI'],
  '00850': ['Kingshill', 'VI'],
  '00851': ['Kingshill', 'VI'],
  '96799': ['Pago Pago', 'AS'],
  '96910': ['Hagåtña', 'GU'],
  '96913': ['Barrigada', 'GU'],
  '96915': ['Santa Rita', 'GU'],
  '96916': ['Merizo', 'GU'],
  '96917': ['Inarajan', 'GU'],
  '96928': ['Agat', 'GU'],
  '96929': ['Yigo', 'GU'],
  '96950': ['Saipan', 'MP'],
  '96951': ['Rota', 'MP'],
  '96952': ['Tinian', 'MP'],
};

/** The source capitalizes mechanically: `Mc Grann`, `Mcallen`, `Dover Afb`, `Lincoln'S New Salem`. */
function correctCapitalization(name: string): string {
  return name
    .replace(/\b(Afb|Cbc|Dhs|Jbphh|Jbsa|Jrb|Mcbh|Mdl)\b/g, acronym => acronym.toUpperCase())
    .replace(/\bMc ?(\w)/g, (_match, letter: string) => `Mc${letter.toUpperCase()}`)
    .replace(/'S\b/g, "'s");
}

/** Omits overseas military ZIP codes, which have no state, and those of the Marshall Islands. */
export function parsePostalCodes(rows: readonly SourceRow[]): PostalCode[] {
  return rows
    .filter(row => (row[COLUMNS.stateCode] ?? '') in STATE_NAMES)
    .map(row => ({
      zipCode: row[COLUMNS.zipCode] ?? '',
      name: correctCapitalization(row[COLUMNS.city] ?? ''),
      stateCode: row[COLUMNS.stateCode] ?? '',
      county: {code: row[COLUMNS.countyCode] ?? '', name: row[COLUMNS.countyName] ?? ''},
      coordinates: readCoordinates(row, COLUMNS.latitude),
    }));
}

/**
 * Returns the ZIP codes of the territories, which only the Census lists, without a city. One in Puerto Rico is named
 * after the municipality of the nearest barrio.
 */
export function getTerritoryPostalCodes(sources: SourceTables): PostalCode[] {
  const barrios = sources.censusSubdivisions.map(parseSubdivision).filter(({name}) => name.includes(' barrio'));

  return sources.censusZipCodeAreas.flatMap(row => {
    const [zipCode = ''] = row;
    const {coordinates} = parseArea(row);
    const barrio = PUERTO_RICO_ZIP_CODE_PATTERN.test(zipCode) ? findNearest(barrios, coordinates) : undefined;
    const [name, stateCode] = barrio
      ? [findMunicipalitySeat(sources.geoNamesCities, barrio.countyCode), barrio.stateCode]
      : (ISLAND_CITIES[zipCode] ?? []);
    return name && stateCode ? [{zipCode, name, stateCode, county: null, coordinates}] : [];
  });
}
