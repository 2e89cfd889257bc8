import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {resolveDateToken} from 'tests/recordings/dateTokens';

function getRecordingPath(relativePath) {
  const directory = process.env.RECORDINGS_DIRECTORY;
  if (!directory) {
    throw new Error('RECORDINGS_DIRECTORY is not set. See docs/local-development.md.');
  }
  return path.resolve(directory, relativePath);
}

/** Returns the sorted paths, relative to RECORDINGS_DIRECTORY, that match `pattern`. */
export function listRecordings(pattern) {
  return readdirSync(getRecordingPath('.'), {recursive: true})
    .filter(relativePath => pattern.test(relativePath))
    .sort();
}

export function readRecordingBytes(relativePath) {
  return readFileSync(getRecordingPath(relativePath));
}

/** The default clock for recordings whose timestamps are tokens. */
export const TEMPLATE_TIME = Date.parse('2024-05-21T20:30:00Z');

/** Parses a JSON recording and resolves its timestamp tokens against `now`. */
export function readRecording(relativePath, now = TEMPLATE_TIME) {
  return JSON.parse(readRecordingBytes(relativePath).toString(), (_key, value) => {
    if (typeof value !== 'string' || !value.startsWith('date:')) {
      return value;
    }
    const [token, ...duration] = value.split('/').map(part => part.trim());
    return [resolveDateToken(token, now), ...duration].join('/');
  });
}
