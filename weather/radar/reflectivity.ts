type Rgb = [red: number, green: number, blue: number];

interface ReflectivityLevel {
  dbz: number;
  rgb: Rgb;
}

/** Sampled from the server's legend, which interpolates linearly between these stops. */
const COLOR_STOPS: ReflectivityLevel[] = [
  {dbz: -20, rgb: [150, 145, 84]},
  {dbz: -10, rgb: [209, 211, 180]},
  {dbz: 0, rgb: [147, 154, 181]},
  {dbz: 5, rgb: [98, 117, 167]},
  {dbz: 10, rgb: [67, 95, 160]},
  {dbz: 15, rgb: [93, 173, 206]},
  {dbz: 20, rgb: [80, 214, 159]},
  {dbz: 25, rgb: [14, 212, 20]},
  {dbz: 30, rgb: [11, 135, 15]},
  {dbz: 35, rgb: [13, 96, 8]},
  {dbz: 40, rgb: [254, 225, 1]},
  {dbz: 45, rgb: [234, 179, 45]},
  {dbz: 49, rgb: [251, 177, 8]},
  {dbz: 50, rgb: [253, 0, 0]},
  {dbz: 55, rgb: [162, 15, 16]},
  {dbz: 59, rgb: [174, 2, 3]},
  {dbz: 60, rgb: [254, 252, 255]},
  {dbz: 65, rgb: [227, 116, 252]},
  {dbz: 69, rgb: [250, 116, 254]},
  {dbz: 70, rgb: [170, 0, 251]},
  {dbz: 75, rgb: [91, 0, 211]},
];

/** Returns a level for each integer from `from.dbz` up to, but excluding, `to.dbz`. */
function interpolateLevels(from: ReflectivityLevel, to: ReflectivityLevel): ReflectivityLevel[] {
  const length = to.dbz - from.dbz;
  return Array.from({length}, (_, offset) => {
    const mixChannel = (index: 0 | 1 | 2): number =>
      Math.round(from.rgb[index] + ((to.rgb[index] - from.rgb[index]) * offset) / length);
    return {dbz: from.dbz + offset, rgb: [mixChannel(0), mixChannel(1), mixChannel(2)]};
  });
}

/** The color of each integer reflectivity, in ascending order. */
export const REFLECTIVITY_LEVELS = COLOR_STOPS.flatMap((stop, index) => {
  const nextStop = COLOR_STOPS[index + 1];
  return nextStop ? interpolateLevels(stop, nextStop) : [stop];
});

/** Returns the reflectivity whose color is nearest to the given one. */
export function getReflectivityDbz([red, green, blue]: Rgb): number {
  const getDistance = ({rgb}: ReflectivityLevel): number => Math.hypot(rgb[0] - red, rgb[1] - green, rgb[2] - blue);
  const nearestLevel = REFLECTIVITY_LEVELS.reduce((nearest, level) =>
    getDistance(level) < getDistance(nearest) ? level : nearest,
  );
  return nearestLevel.dbz;
}
