import {getSearchKey} from 'geocoding/searchKey';
import type {Coordinates} from 'types/location';
import {getDistanceKm} from 'utils/coordinates';

export interface NamedPoint {
  name: string;
  stateCode: string;
  coordinates: Coordinates;
}

export interface PlaceRecord extends NamedPoint {
  /** Zero where it is unknown. */
  population: number;
  /** The county's three-digit FIPS code. */
  countyCode: string | null;
  /** The names that find the place, including `name`. */
  aliases: Set<string>;
  /** Null when the Census Gazetteer does not list the place. */
  censusStatus: 'incorporated' | 'unincorporated' | null;
  hasZipCode: boolean;
}

export function findNearest<Item extends {coordinates: Coordinates}>(
  items: readonly Item[],
  origin: Coordinates,
  radiusKm = Infinity,
): Item | undefined {
  return items
    .map(item => ({item, distanceKm: getDistanceKm(origin, item.coordinates)}))
    .filter(({distanceKm}) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)[0]?.item;
}

/** Equal for all spellings of one name in one state. */
export function getNameId({name, stateCode}: Pick<NamedPoint, 'name' | 'stateCode'>): string {
  return `${getSearchKey(name)} ${stateCode}`;
}

type PlacesByNameId = Map<string, Set<PlaceRecord>>;

function registerName(placesByNameId: PlacesByNameId, place: PlaceRecord, name: string): void {
  const nameId = getNameId({name, stateCode: place.stateCode});
  placesByNameId.set(nameId, new Set(placesByNameId.get(nameId)).add(place));
}

/** The places collected so far. Each source looks its rows up here before it adds them. */
export class PlaceCatalog {
  readonly places: PlaceRecord[] = [];
  private readonly placesByAlias: PlacesByNameId = new Map();
  private readonly placesByAlternateName: PlacesByNameId = new Map();

  /** `alternateNames` serve to find duplicates. They do not enter the index: most are foreign or obsolete. */
  addPlace(
    fields: NamedPoint & Partial<Pick<PlaceRecord, 'population' | 'countyCode'>>,
    alternateNames: readonly string[] = [],
  ): PlaceRecord {
    const place: PlaceRecord = {
      population: 0,
      countyCode: null,
      aliases: new Set(),
      censusStatus: null,
      hasZipCode: false,
      ...fields,
    };
    this.places.push(place);
    this.addAlias(place, place.name);
    alternateNames.forEach(name => registerName(this.placesByAlternateName, place, name));
    return place;
  }

  addAlias(place: PlaceRecord, alias: string): void {
    place.aliases.add(alias);
    registerName(this.placesByAlias, place, alias);
  }

  /** Returns the places in the state of `point` that have its name as an alias. */
  findByName(point: Pick<NamedPoint, 'name' | 'stateCode'>): PlaceRecord[] {
    return [...(this.placesByAlias.get(getNameId(point)) ?? [])];
  }

  findByAlternateName(point: NamedPoint): PlaceRecord[] {
    return [...(this.placesByAlternateName.get(getNameId(point)) ?? [])];
  }
}
