import {interpolateValue} from 'dev/providers/math';

/** A power of two, so that a bit mask wraps an index. */
const TABLE_SIZE = 128;
const INDEX_MASK = TABLE_SIZE - 1;
const OCTAVES = [
  {cellSize: 16, amplitude: 0.5},
  {cellSize: 8, amplitude: 0.3},
  {cellSize: 4, amplitude: 0.17},
  {cellSize: 2, amplitude: 0.1},
  {cellSize: 1, amplitude: 0.06},
];

/** Returns a pseudorandom value from -1 to 1 that repeats every `TABLE_SIZE` columns and rows. */
function hashPosition(column: number, row: number, seed: number): number {
  return (Math.sin((column & INDEX_MASK) * 91.37 + (row & INDEX_MASK) * 47.53 + seed) * 31_415.9) % 1;
}

function getOctaveValue(column: number, row: number, cellSize: number): number {
  const left = column - (column % cellSize);
  const top = row - (row % cellSize);
  const getRowValue = (latticeRow: number): number =>
    interpolateValue(
      hashPosition(left, latticeRow, cellSize),
      hashPosition(left + cellSize, latticeRow, cellSize),
      (column - left) / cellSize,
    );
  return interpolateValue(getRowValue(top), getRowValue(top + cellSize), (row - top) / cellSize);
}

function createTable(): Float32Array {
  return Float32Array.from({length: TABLE_SIZE ** 2}, (_, index) =>
    OCTAVES.reduce(
      (sum, {cellSize, amplitude}) =>
        sum + amplitude * getOctaveValue(index % TABLE_SIZE, Math.floor(index / TABLE_SIZE), cellSize),
      0,
    ),
  );
}

let table: Float32Array | undefined;
// Jest resolves each access to a global slowly, and this runs once per pixel.
const {floor} = Math;

function readTable(column: number, row: number): number {
  table ??= createTable();
  return table[(row & INDEX_MASK) * TABLE_SIZE + (column & INDEX_MASK)] ?? 0;
}

/** Returns fractal value noise from about -1 to 1, whose largest features are 16 units wide. */
export function sampleNoise(x: number, y: number): number {
  const column = floor(x);
  const row = floor(y);
  const xFraction = x - column;
  const top = readTable(column, row) * (1 - xFraction) + readTable(column + 1, row) * xFraction;
  const bottom = readTable(column, row + 1) * (1 - xFraction) + readTable(column + 1, row + 1) * xFraction;
  return top + (bottom - top) * (y - row);
}
