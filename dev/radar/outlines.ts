import type {Position} from 'geojson';
import countyAtlas from 'us-atlas/counties-10m.json';
import worldAtlas from 'world-atlas/countries-50m.json';

import {type NamedFeature, readFeatures} from 'dev/providers/geography/atlas';
import {COUNTIES} from 'dev/providers/geography/counties';
import {toCoordinates} from 'dev/providers/geography/geometry';
import {type Extent, getEnclosingExtent, type Point, projectShape} from 'weather/radar/mercator';

/** A closed ring in Web Mercator meters. */
export interface Outline {
  points: Point[];
  extent: Extent;
}

type Outlines = Record<'neighbors' | 'states' | 'counties', Outline[]>;

/** The countries that the map can show beside a radar region. */
const NEIGHBOR_NAMES = [
  ...['Canada', 'Greenland', 'Russia', 'Mexico', 'Belize', 'Guatemala', 'El Salvador', 'Honduras', 'Nicaragua'],
  ...['Costa Rica', 'Panama', 'Bahamas', 'Cuba', 'Jamaica', 'Haiti', 'Dominican Rep.', 'Colombia', 'Venezuela'],
  ...['Ecuador', 'Peru', 'Bolivia', 'Brazil', 'Guyana', 'Suriname', 'Japan', 'Philippines'],
];

export function createOutline(ring: Position[]): Outline {
  const points = projectShape(ring.map(toCoordinates));
  return {points, extent: getEnclosingExtent(points)};
}

function getOutlines({geometry}: Pick<NamedFeature, 'geometry'>): Outline[] {
  return (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()).map(createOutline);
}

let outlines: Outlines | undefined;

/** States and counties are the US Census Bureau's. Countries are from Natural Earth. */
export function loadOutlines(): Outlines {
  outlines ??= {
    neighbors: readFeatures(worldAtlas, 'countries')
      .filter(({properties}) => NEIGHBOR_NAMES.includes(properties.name))
      .flatMap(getOutlines),
    states: readFeatures(countyAtlas, 'states').flatMap(getOutlines),
    counties: COUNTIES.flatMap(getOutlines),
  };
  return outlines;
}
