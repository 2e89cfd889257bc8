interface FeelsLikeInput {
  tempF: number;
  humidityPct: number | null;
  windMph: number | null;
}

const MAX_WIND_CHILL_TEMP_F = 50;
/** Up to this speed, wind chill is not defined. */
const MAX_CALM_WIND_MPH = 3;
const MIN_HEAT_INDEX_F = 80;

function getWindChillF(tempF: number, windMph: number): number {
  const windFactor = windMph ** 0.16;
  return 35.74 + 0.6215 * tempF - 35.75 * windFactor + 0.4275 * tempF * windFactor;
}

function getRothfuszRegressionF(tempF: number, humidityPct: number): number {
  return (
    -42.379 +
    2.04901523 * tempF +
    10.14333127 * humidityPct -
    0.22475541 * tempF * humidityPct -
    0.00683783 * tempF ** 2 -
    0.05481717 * humidityPct ** 2 +
    0.00122874 * tempF ** 2 * humidityPct +
    0.00085282 * tempF * humidityPct ** 2 -
    0.00000199 * tempF ** 2 * humidityPct ** 2
  );
}

/** The NWS corrections to the regression for very dry and very humid air. */
function getHumidityAdjustmentF(tempF: number, humidityPct: number): number {
  if (humidityPct < 13 && tempF <= 112) {
    return -((13 - humidityPct) / 4) * Math.sqrt((17 - Math.abs(tempF - 95)) / 17);
  }
  if (humidityPct > 85 && tempF <= 87) {
    return ((humidityPct - 85) / 10) * ((87 - tempF) / 5);
  }
  return 0;
}

function getHeatIndexF(tempF: number, humidityPct: number): number {
  const simpleIndexF = 0.5 * (tempF + 61 + (tempF - 68) * 1.2 + humidityPct * 0.094);
  if (simpleIndexF < MIN_HEAT_INDEX_F) {
    return tempF;
  }
  return getRothfuszRegressionF(tempF, humidityPct) + getHumidityAdjustmentF(tempF, humidityPct);
}

/**
 * Returns the NWS wind chill or heat index, unrounded. Returns `tempF` where neither formula applies or its input is
 * null. An `HourlyPoint` is a valid argument.
 */
export function getFeelsLikeF({tempF, humidityPct, windMph}: FeelsLikeInput): number {
  if (tempF <= MAX_WIND_CHILL_TEMP_F && windMph !== null && windMph > MAX_CALM_WIND_MPH) {
    return getWindChillF(tempF, windMph);
  }
  if (tempF >= MIN_HEAT_INDEX_F && humidityPct !== null) {
    return getHeatIndexF(tempF, humidityPct);
  }
  return tempF;
}
