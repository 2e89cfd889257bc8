/** A table is one string of sorted rows. It is searched in place, so there is nothing to parse before the first use. */

const ROW_TERMINATOR = ';';

export function createTable(rows: readonly string[]): string {
  return [...rows]
    .sort()
    .map(row => row + ROW_TERMINATOR)
    .join('');
}

/** Returns the row that starts at character `offset`. */
export function readRow(table: string, offset: number): string {
  return table.slice(offset, table.indexOf(ROW_TERMINATOR, offset));
}

/** Binary search for the offset of the first row that is not less than `text`. */
export function findLowerBound(table: string, text: string): number {
  let low = 0;
  let high = table.length;
  while (low < high) {
    const offset = table.lastIndexOf(ROW_TERMINATOR, Math.floor((low + high) / 2) - 1) + 1;
    const row = readRow(table, offset);
    if (row < text) {
      low = offset + row.length + ROW_TERMINATOR.length;
    } else {
      high = offset;
    }
  }
  return low;
}

export function findRowsByPrefix(table: string, prefix: string): string[] {
  const range = table.slice(findLowerBound(table, prefix), findLowerBound(table, `${prefix}\uffff`));
  return range.split(ROW_TERMINATOR).slice(0, -1);
}
