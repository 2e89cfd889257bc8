/** Each threshold that the length of a text reaches permits one more typo. */
const TYPO_LENGTH_THRESHOLDS = [5, 8];

/**
 * Returns the number of insertions, deletions, substitutions and adjacent transpositions that turn `source` into
 * `target`, or Infinity when it exceeds `maxDistance`. The cost is exponential in `maxDistance`, so keep that small.
 */
export function getEditDistance(source: string, target: string, maxDistance: number): number {
  if (source === target) {
    return 0;
  }
  if (maxDistance === 0 || Math.abs(source.length - target.length) > maxDistance) {
    return Infinity;
  }
  let index = 0;
  while (source[index] === target[index]) {
    index += 1;
  }
  const restMaxDistance = maxDistance - 1;
  const isTransposition = source[index] === target[index + 1] && source[index + 1] === target[index];
  const restDistance = Math.min(
    getEditDistance(source.slice(index), target.slice(index + 1), restMaxDistance),
    getEditDistance(source.slice(index + 1), target.slice(index), restMaxDistance),
    getEditDistance(source.slice(index + 1), target.slice(index + 1), restMaxDistance),
    isTransposition ? getEditDistance(source.slice(index + 2), target.slice(index + 2), restMaxDistance) : Infinity,
  );
  return 1 + restDistance;
}

export function getMaxTypoCount(text: string): number {
  return TYPO_LENGTH_THRESHOLDS.filter(threshold => text.length >= threshold).length;
}
