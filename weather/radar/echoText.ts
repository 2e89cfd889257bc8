import type {Units} from 'types/settings';
import {getCompassPoint} from 'weather/compass';
import {formatDistance, joinMeasurement} from 'weather/format';
import {type Echo, SEARCH_RADIUS_KM} from 'weather/radar/echoes';

/** Weaker echoes are mostly cloud, insects and ground clutter. */
const MIN_LIGHT_DBZ = 10;
const MIN_MODERATE_DBZ = 30;
const MIN_HEAVY_DBZ = 40;
/** About one pixel. */
const MAX_OVERHEAD_DISTANCE_KM = 2;

function getIntensityLabel({dbz}: Echo): string {
  if (dbz >= MIN_HEAVY_DBZ) {
    return 'Heavy';
  }
  return dbz >= MIN_MODERATE_DBZ ? 'Moderate' : 'Light';
}

function describePosition({distanceKm, bearingDeg}: Echo, windUnit: Units['windUnit']): string {
  return distanceKm <= MAX_OVERHEAD_DISTANCE_KM
    ? 'overhead'
    : `${joinMeasurement(formatDistance(distanceKm, windUnit))} to the ${getCompassPoint(bearingDeg).spoken}`;
}

/** Describes the nearest precipitation, then the nearest of the highest intensity. `echoes` are nearest first. */
export function describeEchoes(echoes: Echo[], windUnit: Units['windUnit']): string {
  const findNearest = (minDbz: number): Echo | undefined => echoes.find(({dbz}) => dbz >= minDbz);
  const nearest = findNearest(MIN_LIGHT_DBZ);
  if (!nearest) {
    return `The radar shows no precipitation within ${joinMeasurement(formatDistance(SEARCH_RADIUS_KM, windUnit))}.`;
  }
  const strongest = findNearest(MIN_HEAVY_DBZ) ?? findNearest(MIN_MODERATE_DBZ) ?? nearest;
  const isNearestRedundant = strongest === nearest || strongest.distanceKm <= MAX_OVERHEAD_DISTANCE_KM;
  return (isNearestRedundant ? [strongest] : [nearest, strongest])
    .map(echo => `${getIntensityLabel(echo)} precipitation ${describePosition(echo, windUnit)}.`)
    .join(' ');
}
