import type {Units} from 'types/settings';

// No conversion rounds. A value is rounded once, for display, so a whole °C is unchanged by a round trip through °F.

const KM_PER_MILE = 1.609344;
const MM_PER_INCH = 25.4;
const PA_PER_INHG = 3386.389;

export function convertCToF(tempC: number): number {
  return (tempC * 9) / 5 + 32;
}

export function convertKmhToMph(speedKmh: number): number {
  return speedKmh / KM_PER_MILE;
}

export function convertMmToInches(lengthMm: number): number {
  return lengthMm / MM_PER_INCH;
}

export function convertTemperature(tempF: number, tempUnit: Units['tempUnit']): number {
  return tempUnit === 'F' ? tempF : ((tempF - 32) * 5) / 9;
}

export function convertWindSpeed(speedMph: number, windUnit: Units['windUnit']): number {
  return windUnit === 'mph' ? speedMph : speedMph * KM_PER_MILE;
}

/** Returns miles for `mph` and kilometers for `kmh`. */
export function convertDistance(distanceKm: number, windUnit: Units['windUnit']): number {
  return windUnit === 'mph' ? distanceKm / KM_PER_MILE : distanceKm;
}

export function convertPressure(pressurePa: number, pressureUnit: Units['pressureUnit']): number {
  return pressurePa / (pressureUnit === 'inHg' ? PA_PER_INHG : 100);
}
