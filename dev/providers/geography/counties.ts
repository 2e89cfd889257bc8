import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {MultiPolygon, Polygon} from 'geojson';
import countyAtlas from 'us-atlas/counties-10m.json';

import {type NamedFeature, readFeatures} from 'dev/providers/geography/atlas';
import {CITIES, type City} from 'dev/providers/geography/cities';
import {
  findNearest,
  getBounds,
  getSquaredDistanceDeg,
  isNearBounds,
  toCoordinates,
} from 'dev/providers/geography/geometry';
import type {Coordinates} from 'types/location';
import type {MapBounds} from 'types/map';
import {STATES_BY_FIPS_CODE} from 'weather/alerts/parsing/stateFipsCodes';

/** A county is also one forecast zone and one fire zone. Its coordinates are those of `town`. */
export interface County extends Coordinates {
  /** Five digits, such as `08031`. */
  fips: string;
  /** Such as `COC031`. */
  code: string;
  forecastZone: string;
  fireZone: string;
  name: string;
  state: string;
  /** The county's entry of `CITIES`, else a notional town of the county's name at its center. */
  town: string;
  /** Supplies the time zone and the forecast office. */
  referenceCity: City;
  geometry: Polygon | MultiPolygon;
  vertices: Coordinates[];
  bounds: MapBounds;
}

/** Any other county's zones have the county's number. */
const ZONE_OVERRIDES: Record<string, Pick<County, 'forecastZone' | 'fireZone'>> = {
  AZC013: {forecastZone: 'AZZ543', fireZone: 'AZZ133'},
  COC031: {forecastZone: 'COZ040', fireZone: 'COZ240'},
  OKC143: {forecastZone: 'OKZ060', fireZone: 'OKZ060'},
};

/** The outlines are simplified, and omit some shores and barrier islands. */
const SHORE_TOLERANCE_DEG = 0.1;

function createCounty({id, properties: {name}, geometry}: NamedFeature): County {
  const fips = String(id);
  const state = STATES_BY_FIPS_CODE[fips.slice(0, 2)] ?? '';
  const code = `${state}C${fips.slice(2)}`;
  const zone = `${state}Z${fips.slice(2)}`;
  const positions = geometry.type === 'Polygon' ? geometry.coordinates.flat() : geometry.coordinates.flat(2);
  // The Aleutians beyond 180° would stretch the bounds around the globe.
  const vertices = positions.map(toCoordinates).filter(({lon}) => state !== 'AK' || lon < 0);
  const bounds = getBounds(vertices);
  const stateCities = CITIES.filter(city => city.state === state);
  const town = stateCities.find(city => city.countyCode === code) ?? {
    name,
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
  };
  return {
    fips,
    code,
    ...(ZONE_OVERRIDES[code] ?? {forecastZone: zone, fireZone: zone}),
    name,
    state,
    town: town.name,
    lat: town.lat,
    lon: town.lon,
    referenceCity: findNearest(stateCities.length > 0 ? stateCities : CITIES, town),
    geometry,
    vertices,
    bounds,
  };
}

/** The outlines are the US Census Bureau's. */
export const COUNTIES = readFeatures(countyAtlas, 'counties').map(createCounty);

/** Whether an entry of `CITIES` lies in the county. */
export function hasListedCity({code, referenceCity}: County): boolean {
  return code === referenceCity.countyCode;
}

function findShoreCounty(candidates: County[], point: Coordinates): County | undefined {
  const nearVertices = candidates
    .flatMap(county => county.vertices.map(vertex => ({...vertex, county})))
    .filter(vertex => getSquaredDistanceDeg(vertex, point) < SHORE_TOLERANCE_DEG ** 2);
  return nearVertices.length > 0 ? findNearest(nearVertices, point).county : undefined;
}

/** Returns undefined outside the United States. */
export function findCounty(point: Coordinates): County | undefined {
  const candidates = COUNTIES.filter(({bounds}) => isNearBounds(point, bounds, SHORE_TOLERANCE_DEG));
  const county = candidates.find(({geometry}) => booleanPointInPolygon([point.lon, point.lat], geometry));
  return county ?? findShoreCounty(candidates, point);
}
