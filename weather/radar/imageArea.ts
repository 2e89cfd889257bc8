import type {Size, Viewport} from 'types/map';
import {
  createExtent,
  type Extent,
  getMetersPerPoint,
  getVisiblePart,
  intersectExtents,
  isExtentInside,
  projectBounds,
  projectCoordinates,
  unwrapViewport,
} from 'weather/radar/mercator';
import {type RadarRegion, selectRadarRegion} from 'weather/radar/regions';

/** The part of a mosaic that one image shows. `width` and `height` are in pixels. */
export interface ImageArea extends Size {
  region: RadarRegion;
  /** An integer. At this zoom, one pixel of the image is one point on the map. */
  zoom: number;
  extent: Extent;
}

const TILE_SIZE_PX = 128;
/** The image extends at least this far beyond each edge of the viewport. */
const MIN_MARGIN_PX = 20;
/** At this zoom a pixel is already smaller than a cell of the 1 km mosaic. */
const MAX_IMAGE_ZOOM = 8;

/**
 * Returns whole tiles around the tile corner that is nearest to the center. Their count does not depend on the center,
 * so a request reveals the center no more precisely than one tile.
 */
function getTileExtent({center, zoom, width, height}: Viewport, imageZoom: number): Extent {
  const tileSizeM = TILE_SIZE_PX * getMetersPerPoint(imageZoom);
  const snapToGrid = (meters: number): number => Math.round(meters / tileSizeM) * tileSizeM;
  const getLengthM = (viewportLength: number): number => {
    const halfLengthPx = (viewportLength * 2 ** (imageZoom - zoom)) / 2 + TILE_SIZE_PX / 2 + MIN_MARGIN_PX;
    return 2 * Math.ceil(halfLengthPx / TILE_SIZE_PX) * tileSizeM;
  };
  const {x, y} = projectCoordinates(center);
  return createExtent({x: snapToGrid(x), y: snapToGrid(y)}, getLengthM(width), getLengthM(height));
}

/** Returns `previousArea` itself while it still serves `viewport`, and null when no region is visible. */
export function selectImageArea(viewport: Viewport, previousArea: ImageArea | null = null): ImageArea | null {
  const region = selectRadarRegion(viewport);
  if (!region) {
    return null;
  }
  const regionExtent = projectBounds(region.bounds);
  const zoom = Math.min(Math.round(viewport.zoom), MAX_IMAGE_ZOOM);
  const visiblePart = getVisiblePart(regionExtent, viewport);
  const isSameMosaic = previousArea?.region === region && previousArea.zoom === zoom;
  if (isSameMosaic && visiblePart && isExtentInside(visiblePart, previousArea.extent)) {
    return previousArea;
  }

  const extent = intersectExtents(getTileExtent(unwrapViewport(viewport, regionExtent), zoom), regionExtent);
  if (!extent) {
    return null;
  }
  const toPixels = (meters: number): number => Math.max(Math.round(meters / getMetersPerPoint(zoom)), 1);
  return {
    region,
    zoom,
    extent,
    width: toPixels(extent.maxX - extent.minX),
    height: toPixels(extent.maxY - extent.minY),
  };
}
