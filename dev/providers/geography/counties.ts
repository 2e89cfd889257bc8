import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import type {Feature, FeatureCollection, MultiPolygon, Polygon} from 'geojson';
import {feature} from 'topojson-client';
import countyAtlas from 'us-atlas/counties-10m.json';

import {CITIES, type City} from 'dev/providers/geography/cities';
import {
  type Bounds,
  findNearest,
  getBounds,
  getSquaredDistanceDeg,
  isNearBounds,
  toCoordinates,
} from 'dev/providers/geography/geometry';
import type {Coordinates} from 'types/location';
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
  bounds: Bounds;
}

type CountyFeature = Feature<Polygon | MultiPolygon, {name: string}>;

/** Any other county's zones have the county's number. */
const ZONE_OVERRIDES: Record<string, Pick<County, 'forecastZone' | 'fireZone'>> = {
  AZC013: {forecastZone: 'AZZ543', fireZone: 'AZZ133'},
  COC031: {forecastZone: 'COZ040', fireZone: 'COZ240'},
  OKC143: {forecastZone: 'OKZ060', fireZone: 'OKZ060'},
};

/** The outlines are simplified, and omit some shores and barrier islands. */
const SHORE_TOLERANCE_DEG = 0.1;

function createCounty({id, properties: {name}, geometry}: CountyFeature): County {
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
function loadCounties(): County[] {
  const topology = countyAtlas as unknown as Parameters<typeof feature>[0];
  const {features} = feature(topology, 'counties') as unknown as FeatureCollection;
  return (features as CountyFeature[]).map(createCounty);
}

export const COUNTIES = loadCounties();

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
