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
import {findMaxBy} from 'dev/providers/math';
import type {Coordinates} from 'types/location';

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

const STATES_BY_FIPS = `01AL 02AK 04AZ 05AR 06CA 08CO 09CT 10DE 11DC 12FL 13GA 15HI 16ID 17IL 18IN 19IA 20KS 21KY 22LA
  23ME 24MD 25MA 26MI 27MN 28MS 29MO 30MT 31NE 32NV 33NH 34NJ 35NM 36NY 37NC 38ND 39OH 40OK 41OR 42PA 44RI 45SC 46SD
  47TN 48TX 49UT 50VT 51VA 53WA 54WV 55WI 56WY 60AS 66GU 69MP 72PR 78VI`;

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
  const state = new RegExp(`${fips.slice(0, 2)}([A-Z]{2})`).exec(STATES_BY_FIPS)?.[1] ?? '';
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

function loadCounties(): County[] {
  const topology = countyAtlas as unknown as Parameters<typeof feature>[0];
  const {features} = feature(topology, 'counties') as unknown as FeatureCollection;
  return (features as CountyFeature[]).map(createCounty);
}

export const COUNTIES = loadCounties();

/** Returns undefined outside the United States. */
export function findCounty(point: Coordinates): County | undefined {
  const candidates = COUNTIES.filter(({bounds}) => isNearBounds(point, bounds, SHORE_TOLERANCE_DEG));
  const isNearVertex = (vertex: Coordinates): boolean =>
    getSquaredDistanceDeg(vertex, point) < SHORE_TOLERANCE_DEG ** 2;
  return (
    candidates.find(({geometry}) => booleanPointInPolygon([point.lon, point.lat], geometry)) ??
    candidates.find(({vertices}) => vertices.some(isNearVertex))
  );
}
