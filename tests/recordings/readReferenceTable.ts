import {readRecordingBytes} from 'tests/recordings/readRecording';

/** Returns the rows of a reference CSV file as objects of strings. No field in these files is quoted. */
export function readReferenceTable(name) {
  const lines = readRecordingBytes(`reference/${name}.csv`).toString().trim().split(/\r?\n/);
  const [columns, ...rows] = lines.map(line => line.split(','));
  return rows.map(fields => Object.fromEntries(columns.map((column, index) => [column, fields[index]])));
}
