import {type NamedCensusArea, parsePlace} from 'scripts/gazetteer/censusAreas';
import {findNearest, getNameId, type PlaceCatalog, type PlaceRecord} from 'scripts/gazetteer/placeCatalog';
import type {SourceRow} from 'scripts/gazetteer/sourceFiles';

/** Case matters: `Carson City` has no suffix, and `Kansas City city` has one. */
const LEGAL_SUFFIX_PATTERN =
  / (city and borough|city|town|village|borough|CDP|municipality|comunidad|zona urbana|metro township|corporation|urban county|[a-z]+ government)$/;

const COMMON_NAMES: Record<string, string> = {
  'Anaconda-Deer Lodge County': 'Anaconda',
  'Athens-Clarke County': 'Athens',
  'Augusta-Richmond County': 'Augusta',
  'Butte-Silver Bow': 'Butte',
  'Cusseta-Chattahoochee County': 'Cusseta',
  'Georgetown-Quitman County': 'Georgetown',
  'Hartsville/Trousdale County': 'Hartsville',
  'Islamorada, Village of Islands': 'Islamorada',
  'Lexington-Fayette': 'Lexington',
  'Louisville/Jefferson County': 'Louisville',
  'Lynchburg, Moore County': 'Lynchburg',
  'Macon-Bibb County': 'Macon',
  'Nashville-Davidson': 'Nashville',
  'Urban Honolulu': 'Honolulu',
};

const MIN_MERGE_RADIUS_KM = 10;

/** Returns the common name first: `San Buenaventura (Ventura) city` gives `Ventura` and `San Buenaventura`. */
function parseLegalName({name: legalName, stateCode}: NamedCensusArea): [string, ...string[]] {
  const name = legalName.normalize().replace(' (balance)', '').replace(LEGAL_SUFFIX_PATTERN, '');
  const [, formalName, commonName] = /^(.+) \((.+)\)$/.exec(name) ?? [];
  if (formalName && commonName) {
    return [commonName, formalName];
  }
  // Some Massachusetts cities are legally "Braintree Town" and the like.
  return [COMMON_NAMES[name] ?? (stateCode === 'MA' ? name.replace(/ Town$/, '') : name)];
}

/** An alternate name is weaker evidence than the name: GeoNames lists some neighboring towns as alternate names. */
function findDuplicate(catalog: PlaceCatalog, area: NamedCensusArea): PlaceRecord | undefined {
  return (
    findNearest(catalog.findByName(area), area.coordinates, MIN_MERGE_RADIUS_KM + 2 * area.extentKm) ??
    findNearest(catalog.findByAlternateName(area), area.coordinates, area.extentKm)
  );
}

function hasAccents(name: string): boolean {
  return name !== name.normalize('NFD');
}

/** Adds a city, village or census-designated place, or merges it with its GeoNames duplicate. */
export function addCensusPlace(catalog: PlaceCatalog, row: SourceRow): void {
  const area = parsePlace(row);
  const {stateCode, coordinates} = area;
  const aliases = parseLegalName(area);
  const [name] = aliases;
  const place =
    aliases.map(alias => findDuplicate(catalog, {...area, name: alias})).find(Boolean) ??
    catalog.addPlace({name, stateCode, coordinates});

  place.censusStatus = area.isIncorporated ? 'incorporated' : 'unincorporated';
  aliases.forEach(alias => catalog.addAlias(place, alias));
  if (hasAccents(name) && getNameId(place) === getNameId({name, stateCode})) {
    place.name = name;
  }
}
