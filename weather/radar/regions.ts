import type {Coordinates} from 'types/location';
import type {MapBounds, Viewport} from 'types/map';
import {getViewportExtent, getVisiblePart, isExtentInside, projectBounds, unwrapViewport} from 'weather/radar/mercator';

/** The area of one radar mosaic. Each has its own frame times, and none crosses the antimeridian. */
export interface RadarRegion {
  /** The name of the WMS workspace. */
  id: string;
  name: string;
  bounds: MapBounds;
}

/** `conus` precedes `carib` because they overlap around the Florida Keys. */
const RADAR_REGIONS: RadarRegion[] = [
  {id: 'conus', name: 'mainland US', bounds: {west: -130, south: 20, east: -60, north: 55}},
  {id: 'alaska', name: 'Alaska', bounds: {west: -176, south: 50, east: -126, north: 72}},
  {id: 'hawaii', name: 'Hawaii', bounds: {west: -164, south: 15, east: -151, north: 26}},
  {id: 'carib', name: 'Caribbean', bounds: {west: -90, south: 10, east: -60, north: 25}},
  {id: 'guam', name: 'Guam', bounds: {west: 140, south: 9, east: 150, north: 18}},
];

export function findRadarRegion({lat, lon}: Coordinates): RadarRegion | undefined {
  return RADAR_REGIONS.find(
    ({bounds: {west, south, east, north}}) => lon >= west && lon <= east && lat >= south && lat <= north,
  );
}

function getVisibleArea({bounds}: RadarRegion, viewport: Viewport): number {
  const part = getVisiblePart(projectBounds(bounds), viewport);
  return part ? (part.maxX - part.minX) * (part.maxY - part.minY) : 0;
}

/** Returns the regions in `viewport`, in descending order of visible area. */
function getVisibleRegions(viewport: Viewport): RadarRegion[] {
  return RADAR_REGIONS.filter(region => getVisibleArea(region, viewport) > 0).sort(
    (first, second) => getVisibleArea(second, viewport) - getVisibleArea(first, viewport),
  );
}

/** Returns the region at the center of `viewport`, else the one that fills most of it. */
export function selectRadarRegion(viewport: Viewport): RadarRegion | undefined {
  return findRadarRegion(viewport.center) ?? getVisibleRegions(viewport)[0];
}

/** Whether `viewport` extends from `region` into another one, whose missing echoes would look like clear weather. */
export function isOtherRegionVisible(region: RadarRegion, viewport: Viewport): boolean {
  const extent = projectBounds(region.bounds);
  return (
    getVisibleRegions(viewport).length > 1 &&
    !isExtentInside(getViewportExtent(unwrapViewport(viewport, extent)), extent)
  );
}
