/** Returns an id that is unique among the few records of one device. */
export function createId(): string {
  return Math.random().toString(36).slice(2);
}
