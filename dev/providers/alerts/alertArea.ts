import type {Polygon} from 'geojson';

import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import type {County} from 'dev/providers/geography/counties';
import {getBounds, getSquaredDistanceDeg} from 'dev/providers/geography/geometry';
import {getCountyOffice} from 'dev/providers/geography/offices';
import {findMaxBy, getCyclicItem, roundToStep} from 'dev/providers/math';
import type {MapBounds} from 'types/map';

export interface AlertArea {
  /** In alphabetical order. */
  counties: County[];
  /** Identifies the area. */
  firstCounty: County;
  geometry: Polygon | null;
}

/** An office's counties are grouped into squares of this size, one of which is centered on its city. */
const COUNTY_GROUP_SIZE_DEG = 1.4;

/** Returns a quadrilateral that contains `bounds` and is tilted like the path of a storm. */
function createPolygon({west, south, east, north}: MapBounds): Polygon {
  const tiltDeg = 0.03 + (north - south) * 0.15;
  const northwest = [west - tiltDeg, north + 0.02];
  const ring = [
    northwest,
    [west - 0.02, south - tiltDeg],
    [east + tiltDeg, south - 0.02],
    [east + 0.02, north + tiltDeg],
    northwest,
  ];
  return {type: 'Polygon', coordinates: [ring.map(position => position.map(degrees => roundToStep(degrees, 0.01)))]};
}

function getCountyGroup(county: County): County[] {
  const {city, counties} = getCountyOffice(county);
  const getRow = ({lat}: County): number => Math.round((lat - city.lat) / COUNTY_GROUP_SIZE_DEG);
  const getColumn = ({lon}: County): number => Math.round((lon - city.lon) / COUNTY_GROUP_SIZE_DEG);
  return counties
    .filter(other => getRow(other) === getRow(county) && getColumn(other) === getColumn(county))
    .sort((first, second) => (first.name + first.fips < second.name + second.fips ? -1 : 1));
}

/** Returns the area in which `county` receives `template`. Every county of that area gives the same result. */
export function getAlertArea({polygon}: AlertTemplate, county: County): AlertArea {
  if (!polygon) {
    const counties = getCountyGroup(county);
    return {counties, firstCounty: getCyclicItem(counties, 0), geometry: null};
  }
  const bounds =
    polygon === 'wholeCounty'
      ? county.bounds
      : getBounds([findMaxBy(county.vertices, vertex => getSquaredDistanceDeg(vertex, county))]);
  return {counties: [county], firstCounty: county, geometry: createPolygon(bounds)};
}
