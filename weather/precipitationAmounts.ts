import type {GridForecast, GridInterval} from 'types/forecast';
import {getDurationMs, intersectWindows, parseWindow, type TimeWindow} from 'weather/timeWindow';

export interface Amount {
  kind: 'rain' | 'snow' | 'ice';
  depthMm: number;
}

interface PrecipitationTotals {
  /** The part of the requested window that the grid covers. */
  window: TimeWindow;
  /** An estimate where rain shares a grid interval with snow or ice, because the grid has no rain layer. */
  rainMm: number;
  snowMm: number;
  iceMm: number;
}

const TYPICAL_SNOW_TO_LIQUID_RATIO = 10;
const WET_SNOW_TO_LIQUID_RATIO = 5;

/** The smallest amounts that NWS measures: 0.01 in of rain or ice, and 0.1 in of snow. */
const MIN_DEPTH_MM = {rain: 0.25, snow: 2.5, ice: 0.25};
/** Amounts that rank equally when several kinds fall: about 1 in of rain, 3 in of snow and 0.1 in of ice. */
const REFERENCE_DEPTH_MM = {rain: 25, snow: 75, ice: 2.5};

/** Each interval contributes in proportion to its overlap with `window`. */
function sumLayer(layer: GridInterval[], window: TimeWindow): number {
  return layer
    .filter(interval => interval.value > 0)
    .reduce((total, interval) => {
      const intervalWindow = parseWindow(interval);
      const overlap = intersectWindows(intervalWindow, window);
      return overlap ? total + interval.value * (getDurationMs(overlap) / getDurationMs(intervalWindow)) : total;
    }, 0);
}

function estimateRainMm(liquidInterval: GridInterval, grid: GridForecast): number {
  const window = parseWindow(liquidInterval);
  const snowMm = sumLayer(grid.snowMm, window);
  const rainAndMeltedSnowMm = liquidInterval.value - sumLayer(grid.iceMm, window);
  // Subtracting at the typical ratio alone would report the extra water in wet snow as rain.
  const canBeAllSnow = rainAndMeltedSnowMm <= snowMm / WET_SNOW_TO_LIQUID_RATIO;
  return canBeAllSnow ? 0 : rainAndMeltedSnowMm - snowMm / TYPICAL_SNOW_TO_LIQUID_RATIO;
}

function sumRainMm(grid: GridForecast, window: TimeWindow): number {
  const rainLayer = grid.precipitationMm
    .filter(interval => intersectWindows(parseWindow(interval), window) !== null)
    .map(interval => ({...interval, value: estimateRainMm(interval, grid)}));
  return sumLayer(rainLayer, window);
}

function getLayerWindow(layer: GridInterval[]): TimeWindow | null {
  const first = layer[0];
  const last = layer.at(-1);
  return first && last ? parseWindow({startTime: first.startTime, endTime: last.endTime}) : null;
}

/** Liquid past the end of the snow layer may be rain or snow. An empty snow layer, as in the tropics, means no snow. */
function getCoveredWindow(grid: GridForecast, window: TimeWindow): TimeWindow | null {
  const layerWindows = [grid.precipitationMm, grid.snowMm].flatMap(layer => getLayerWindow(layer) ?? []);
  return layerWindows.length > 0 ? intersectWindows(window, ...layerWindows) : null;
}

/** Returns null when `grid` is missing or covers no part of `requestedWindow`. */
export function getPrecipitationTotals(
  grid: GridForecast | null | undefined,
  requestedWindow: TimeWindow,
): PrecipitationTotals | null {
  const window = grid && getCoveredWindow(grid, requestedWindow);
  if (!window) {
    return null;
  }
  return {
    window,
    rainMm: sumRainMm(grid, window),
    snowMm: sumLayer(grid.snowMm, window),
    iceMm: sumLayer(grid.iceMm, window),
  };
}

function getSignificance({kind, depthMm}: Amount): number {
  return depthMm / REFERENCE_DEPTH_MM[kind];
}

/** Returns the measurable amounts, the most significant first. */
export function listAmounts({rainMm, snowMm, iceMm}: PrecipitationTotals): Amount[] {
  const amounts: Amount[] = [
    {kind: 'rain', depthMm: rainMm},
    {kind: 'snow', depthMm: snowMm},
    {kind: 'ice', depthMm: iceMm},
  ];
  return amounts
    .filter(({kind, depthMm}) => depthMm >= MIN_DEPTH_MM[kind])
    .sort((first, second) => getSignificance(second) - getSignificance(first));
}

/** Returns the most significant amount in `window`, or null when it is negligible or unknown. */
export function getMainAmount(grid: GridForecast | null | undefined, window: TimeWindow): Amount | null {
  const totals = getPrecipitationTotals(grid, window);
  // The amount is displayed without its window, where a partial total would read as the whole.
  if (!totals || totals.window.endMs < window.endMs) {
    return null;
  }
  return listAmounts(totals)[0] ?? null;
}
