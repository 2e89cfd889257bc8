import {findNearest, getNameId, type PlaceRecord} from 'scripts/gazetteer/placeCatalog';
import {getRankingPopulation, sortLargestFirst} from 'scripts/gazetteer/population';
import type {PostalCode} from 'scripts/gazetteer/postalCodes';
import {groupByKey} from 'utils/groupByKey';

/** Alaska has no counties, and the sources disagree on those of Connecticut. */
const STATE_CODES_WITHOUT_COUNTIES = ['AK', 'CT'];
const FIRST_INDEPENDENT_CITY_CODE = '510';
/** A city of this size is known across its state, so it serves as a reference point and needs none itself. */
const REFERENCE_CITY_MIN_POPULATION = 5000;

function getCountyNames(postalCodes: readonly PostalCode[]): Map<string, string> {
  const countyNames = new Map<string, string>();
  for (const {stateCode, county} of postalCodes) {
    if (county && county.code < FIRST_INDEPENDENT_CITY_CODE && !STATE_CODES_WITHOUT_COUNTIES.includes(stateCode)) {
      const shortName = county.name.replace(/^City and County of | (County|Parish)$/, '');
      countyNames.set(stateCode + county.code, `${shortName} ${stateCode === 'LA' ? 'Parish' : 'County'}`);
    }
  }
  return countyNames;
}

function isReferenceCity(place: PlaceRecord): boolean {
  return getRankingPopulation(place) >= REFERENCE_CITY_MIN_POPULATION;
}

/** Returns the places of one name and state that need a vicinity: all, or all but the largest if it is well known. */
function getAmbiguousPlaces(homonyms: readonly PlaceRecord[]): PlaceRecord[] {
  return sortLargestFirst(homonyms).filter((place, rank) => rank > 0 || !isReferenceCity(place));
}

function describeNearestCity(place: PlaceRecord, referenceCities: readonly PlaceRecord[]): string {
  const candidates = referenceCities.filter(city => city.stateCode === place.stateCode && city !== place);
  const city = findNearest(candidates, place.coordinates);
  return city ? `near ${city.name}` : '';
}

/** Labels places that share a name and a state with their county, or a nearby city if the county is no distinction. */
export function getVicinities(
  places: readonly PlaceRecord[],
  postalCodes: readonly PostalCode[],
): Map<PlaceRecord, string> {
  const countyNames = getCountyNames(postalCodes);
  const referenceCities = places.filter(isReferenceCity);
  const homonymGroups = [...groupByKey(places, getNameId).values()].filter(group => group.length > 1);

  const vicinities = new Map<PlaceRecord, string>();
  for (const group of homonymGroups.map(getAmbiguousPlaces)) {
    for (const place of group) {
      const isCountyShared = group.some(other => other !== place && other.countyCode === place.countyCode);
      const countyName = isCountyShared ? undefined : countyNames.get(place.stateCode + (place.countyCode ?? ''));
      vicinities.set(place, countyName ?? describeNearestCity(place, referenceCities));
    }
  }
  return vicinities;
}
