import type {PlaceCatalog, PlaceRecord} from 'scripts/gazetteer/placeCatalog';

/** GeoNames gives some neighborhoods the population of their whole city: New South Memphis has 641,608. */
const NON_CENSUS_WEIGHT = 0.1;
/** GeoNames lists places from this population up. */
const POSTAL_CITY_MIN_POPULATION = 500;
/** Large neighborhoods, such as Washington Heights in Manhattan, are unconfirmed but have their own population. */
const NEIGHBORHOOD_MIN_POPULATION = 10_000;

function isConfirmed({censusStatus, hasZipCode}: PlaceRecord): boolean {
  return censusStatus !== null || hasZipCode;
}

/**
 * GeoNames lists about 250 hamlets only because it copied their population from a town of the same name and state.
 * Someone who chose one by mistake would get the warnings of a place hundreds of kilometers away.
 */
export function hasCopiedPopulation(catalog: PlaceCatalog, place: PlaceRecord): boolean {
  return (
    !isConfirmed(place) && place.population < NEIGHBORHOOD_MIN_POPULATION && catalog.findByName(place).some(isConfirmed)
  );
}

/** Returns the population by which `place` is ranked. Among small places, one with a ZIP code ranks first. */
export function getRankingPopulation({population, censusStatus, hasZipCode}: PlaceRecord): number {
  const weightedPopulation = censusStatus === null ? Math.round(population * NON_CENSUS_WEIGHT) : population;
  return hasZipCode ? Math.max(weightedPopulation, POSTAL_CITY_MIN_POPULATION) : weightedPopulation;
}

export function sortLargestFirst(places: readonly PlaceRecord[]): PlaceRecord[] {
  return [...places].sort((first, second) => getRankingPopulation(second) - getRankingPopulation(first));
}
