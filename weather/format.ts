import type {Units} from 'types/settings';
import {joinParts} from 'utils/text';
import {getCompassPoint} from 'weather/compass';
import type {PrecipitationKind} from 'weather/precipitation';
import type {Amount} from 'weather/precipitationAmounts';
import {
  convertDistance,
  convertMmToCm,
  convertMmToInches,
  convertPressure,
  convertTemperature,
  convertWindSpeed,
} from 'weather/units';

export const MISSING_VALUE = '—';

/** Display text in two parts. `unit` is empty when `value` is not a number. */
interface Measurement {
  value: string;
  unit: string;
}

const MISSING_MEASUREMENT: Measurement = {value: MISSING_VALUE, unit: ''};
const DISTANCE_UNITS = {mph: 'mi', kmh: 'km'};
const MIN_VALUE_WITHOUT_DECIMAL = 3;

/** `16 mph` or `—`. */
export function joinMeasurement({value, unit}: Measurement): string {
  return joinParts([value, unit], ' ');
}

/** Omits trailing zeros and the sign of negative zero. */
function formatNumber(value: number, maxDecimalCount = 0): string {
  const scale = 10 ** maxDecimalCount;
  return String(Math.round(value * scale) / scale);
}

/** `0.4`, `1.5` or `6`. */
function formatApproximateNumber(value: number): string {
  return formatNumber(value, value < MIN_VALUE_WITHOUT_DECIMAL ? 1 : 0);
}

/** `84°`. */
export function formatTemperature(tempF: number | null, tempUnit: Units['tempUnit']): string {
  return tempF === null ? MISSING_VALUE : `${formatNumber(convertTemperature(tempF, tempUnit))}°`;
}

/** `59%`. */
export function formatPercent(valuePct: number | null): string {
  return valuePct === null ? MISSING_VALUE : `${formatNumber(valuePct)}%`;
}

/** `16 mph`. */
export function formatWindSpeed(speedMph: number | null, windUnit: Units['windUnit']): Measurement {
  if (speedMph === null) {
    return MISSING_MEASUREMENT;
  }
  return {value: formatNumber(convertWindSpeed(speedMph, windUnit)), unit: windUnit === 'mph' ? 'mph' : 'km/h'};
}

/** `SSW 16 mph`, `5 mph` for a variable direction, or `Calm`. */
export function formatWind(
  {windMph, windDirDeg}: {windMph: number | null; windDirDeg: number | null},
  windUnit: Units['windUnit'],
): Measurement {
  const speed = formatWindSpeed(windMph, windUnit);
  if (speed.value === '0') {
    return {value: 'Calm', unit: ''};
  }
  if (windMph === null || windDirDeg === null) {
    return speed;
  }
  return {value: `${getCompassPoint(windDirDeg).short} ${speed.value}`, unit: speed.unit};
}

/** `29.70 inHg` or `1006 hPa`. */
export function formatPressure(pressurePa: number | null, pressureUnit: Units['pressureUnit']): Measurement {
  if (pressurePa === null) {
    return MISSING_MEASUREMENT;
  }
  const decimalCount = pressureUnit === 'inHg' ? 2 : 0;
  return {value: convertPressure(pressurePa, pressureUnit).toFixed(decimalCount), unit: pressureUnit};
}

/** `6 mi` or `0.4 km`, and at least 0.1. */
export function formatDistance(distanceKm: number | null, windUnit: Units['windUnit']): Measurement {
  if (distanceKm === null) {
    return MISSING_MEASUREMENT;
  }
  const distance = Math.max(0.1, convertDistance(distanceKm, windUnit));
  return {value: formatApproximateNumber(distance), unit: DISTANCE_UNITS[windUnit]};
}

/** `10 mi`, or `0.25 mi` in fog. */
export function formatVisibility(visibilityKm: number | null, windUnit: Units['windUnit']): Measurement {
  if (visibilityKm === null) {
    return MISSING_MEASUREMENT;
  }
  const visibility = convertDistance(visibilityKm, windUnit);
  const value = visibility < 1 ? formatNumber(visibility, 2) : formatApproximateNumber(visibility);
  return {value, unit: DISTANCE_UNITS[windUnit]};
}

/** `0.85 in` or `22 mm`; for snow, `6 in` or `15 cm`. */
export function formatAmount({kind, depthMm}: Amount, tempUnit: Units['tempUnit']): string {
  if (tempUnit === 'C') {
    return kind === 'snow'
      ? `${formatApproximateNumber(convertMmToCm(depthMm))} cm`
      : `${formatApproximateNumber(depthMm)} mm`;
  }
  const depthInches = convertMmToInches(depthMm);
  return `${kind === 'snow' ? formatApproximateNumber(depthInches) : depthInches.toFixed(2)} in`;
}

/** `6 in of snow`, or `6 in` when the adjacent text already names that precipitation as `namedKind`. */
export function describeAmount(
  amount: Amount,
  tempUnit: Units['tempUnit'],
  namedKind: PrecipitationKind | null = null,
): string {
  const impliedKind = namedKind === 'thunderstorms' ? 'rain' : namedKind;
  const depth = formatAmount(amount, tempUnit);
  return amount.kind === impliedKind ? depth : `${depth} of ${amount.kind}`;
}
