import {interpolateColor} from 'react-native-reanimated';

import {TEMPERATURE_STOPS} from 'theme/weatherColors';

const STOP_TEMPERATURES = TEMPERATURE_STOPS.map(stop => stop.tempF);
const STOP_COLORS = TEMPERATURE_STOPS.map(stop => stop.color);

/** A temperature beyond the scale takes the color of the nearest end. */
export function getTemperatureColor(tempF: number): string {
  return interpolateColor(tempF, STOP_TEMPERATURES, STOP_COLORS);
}

/** Returns evenly spaced gradient colors from `fromF` to `toF`. */
export function getTemperatureGradient(fromF: number, toF: number): [string, string, ...string[]] {
  const getColor = (fraction: number): string => getTemperatureColor(fromF + (toF - fromF) * fraction);
  return [getColor(0), getColor(0.25), getColor(0.5), getColor(0.75), getColor(1)];
}
