export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: number[]): number {
  return getSum(values) / values.length;
}

/** Returns the first of the non-empty `items` that has the highest score. */
export function findMaxBy<T>(items: T[], getScore: (item: T) => number): T {
  const scores = items.map(getScore);
  return getCyclicItem(items, scores.indexOf(Math.max(...scores)));
}

/** The remainder in `[0, divisor)`, also for a negative `value`. */
export function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** Indexes `items` as if they repeated in both directions. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items[getModulo(index, items.length)];
  if (item === undefined) {
    throw new RangeError(`No item at index ${index} of ${items.length} items`);
  }
  return item;
}

/** Cosine interpolation, for `fraction` in `[0, 1]`. */
export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + ((to - from) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

export function roundToStep(value: number, step: number): number {
  // A product such as 3 * 0.1 would serialize as 0.30000000000000004.
  return step < 1 ? Math.round(value / step) / Math.round(1 / step) : Math.round(value / step) * step;
}

export function floorToStep(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

export function ceilToStep(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

/** Splits `items` into runs that have the same key. */
export function groupConsecutive<T>(items: T[], getKey: (item: T) => unknown): T[][] {
  const keys = items.map(getKey);
  const startIndices = [...keys.keys()].filter(index => index === 0 || keys[index] !== keys[index - 1]);
  return startIndices.map((startIndex, runIndex) => items.slice(startIndex, startIndices[runIndex + 1]));
}
