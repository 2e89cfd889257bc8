// The fakes convert on their own, so that an error in the app's conversions cannot cancel itself out.

export const KM_PER_MILE = 1.609344;
export const MM_PER_INCH = 25.4;
export const PA_PER_INHG = 3386.389;

const MAGNUS_B = 17.625;
const MAGNUS_C = 243.04;

export function toCelsius(tempF: number): number {
  return (tempF - 32) / 1.8;
}

function getMagnusExponent(tempF: number): number {
  return (MAGNUS_B * toCelsius(tempF)) / (MAGNUS_C + toCelsius(tempF));
}

export function getHumidityPct(tempF: number, dewpointF: number): number {
  return 100 * Math.exp(getMagnusExponent(dewpointF) - getMagnusExponent(tempF));
}

export function getDewpointC(tempF: number, humidityPct: number): number {
  const exponent = Math.log(humidityPct / 100) + getMagnusExponent(tempF);
  return (MAGNUS_C * exponent) / (MAGNUS_B - exponent);
}
