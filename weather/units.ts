import type {Units} from 'types/settings';

// No conversion rounds. A value is rounded once, for display, so a whole °C is unchanged by a round trip through °F.

const KM_PER_MILE = 1.609344;
const MM_PER_INCH = 25.4;
const CM_PER_INCH = 2.54;
const MM_PER_CM = 10;
const PA_PER_INHG = 3386.389;
const PA_PER_HPA = 100;

export function convertCToF(tempC: number): number {
  return (tempC * 9) / 5 + 32;
}

export function convertFToC(tempF: number): number {
  return ((tempF - 32) * 5) / 9;
}

export function convertKmhToMph(speedKmh: number): number {
  return speedKmh / KM_PER_MILE;
}

export function convertMmToInches(lengthMm: number): number {
  return lengthMm / MM_PER_INCH;
}

export function convertMmToCm(lengthMm: number): number {
  return lengthMm / MM_PER_CM;
}

export function convertInchesToCm(lengthInches: number): number {
  return lengthInches * CM_PER_INCH;
}

export function convertTemperature(tempF: number, tempUnit: Units['tempUnit']): number {
  return tempUnit === 'F' ? tempF : convertFToC(tempF);
}

export function convertWindSpeed(speedMph: number, windUnit: Units['windUnit']): number {
  return windUnit === 'mph' ? speedMph : speedMph * KM_PER_MILE;
}

/** Returns miles for `mph` and kilometers for `kmh`. */
export function convertDistance(distanceKm: number, windUnit: Units['windUnit']): number {
  return windUnit === 'mph' ? distanceKm / KM_PER_MILE : distanceKm;
}

export function convertPressure(pressurePa: number, pressureUnit: Units['pressureUnit']): number {
  return pressurePa / (pressureUnit === 'inHg' ? PA_PER_INHG : PA_PER_HPA);
}
