interface CompassPoint {
  short: string;
  spoken: string;
}

const NORTH = {short: 'N', spoken: 'north'};
/** Clockwise. */
const COMPASS_POINTS: CompassPoint[] = [
  NORTH,
  {short: 'NNE', spoken: 'north-northeast'},
  {short: 'NE', spoken: 'northeast'},
  {short: 'ENE', spoken: 'east-northeast'},
  {short: 'E', spoken: 'east'},
  {short: 'ESE', spoken: 'east-southeast'},
  {short: 'SE', spoken: 'southeast'},
  {short: 'SSE', spoken: 'south-southeast'},
  {short: 'S', spoken: 'south'},
  {short: 'SSW', spoken: 'south-southwest'},
  {short: 'SW', spoken: 'southwest'},
  {short: 'WSW', spoken: 'west-southwest'},
  {short: 'W', spoken: 'west'},
  {short: 'WNW', spoken: 'west-northwest'},
  {short: 'NW', spoken: 'northwest'},
  {short: 'NNW', spoken: 'north-northwest'},
];

const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

/** Returns the nearest of the 16 compass points to `directionDeg` (0 to 360). */
export function getCompassPoint(directionDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(directionDeg / DEGREES_PER_POINT)] ?? NORTH;
}

/** `ENE` gives 67.5. Returns null when `abbreviation` is not a compass point. */
export function parseDirectionDeg(abbreviation: string): number | null {
  const index = COMPASS_POINTS.findIndex(({short}) => short === abbreviation);
  return index === -1 ? null : index * DEGREES_PER_POINT;
}
