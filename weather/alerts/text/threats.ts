import type {Alert} from 'types/alert';
import type {Units} from 'types/settings';
import {getThreatLabels} from 'weather/alerts/text/labels';
import {formatWindSpeed, joinMeasurement} from 'weather/format';
import {convertInchesToCm} from 'weather/units';

function formatHailSize(sizeInches: number, tempUnit: Units['tempUnit']): string {
  return tempUnit === 'F' ? `${sizeInches} in` : `${convertInchesToCm(sizeInches).toFixed(1)} cm`;
}

/** Returns a label for each threat that `alert` states: `Tornado observed`, `Wind 70 mph`, `Hail 1.75 in`. */
export function formatThreats(alert: Alert, {tempUnit, windUnit}: Units): string[] {
  const {windGustMph, hailInches} = alert.threats;
  const labels = getThreatLabels(alert);
  if (windGustMph !== null) {
    labels.push(`Wind ${joinMeasurement(formatWindSpeed(windGustMph, windUnit))}`);
  }
  if (hailInches !== null) {
    labels.push(`Hail ${formatHailSize(hailInches, tempUnit)}`);
  }
  return labels;
}
