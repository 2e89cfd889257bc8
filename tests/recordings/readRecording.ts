import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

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

const UNIT_MS = {second: 1000, minute: 60_000, hour: 3_600_000, day: 86_400_000};

function getOffsetMs(offsetText) {
  return [...offsetText.matchAll(/([+-]?\d+) (second|minute|hour|day)s?/g)].reduce(
    (total, [, amount, unit]) => total + Number(amount) * UNIT_MS[unit],
    0,
  );
}

function formatWithUtcOffset(time, utcOffsetHours) {
  const localTime = new Date(time + utcOffsetHours * UNIT_MS.hour).toISOString().slice(0, 19);
  return `${localTime}${utcOffsetHours < 0 ? '-' : '+'}${String(Math.abs(utcOffsetHours)).padStart(2, '0')}:00`;
}

/** Resolves `date:now -44 seconds`, `date:now:hour 5 hours` or `date:today 06:00:-10 +1 days`. */
function resolveDateToken(token, now) {
  const todayMatch = /^date:today (\d+):(\d+):([+-]?\d+)(.*)$/.exec(token);
  if (todayMatch) {
    const [hours, minutes, utcOffsetHours] = todayMatch.slice(1, 4).map(Number);
    const utcOffsetMs = utcOffsetHours * UNIT_MS.hour;
    const midnight = Math.floor((now + utcOffsetMs) / UNIT_MS.day) * UNIT_MS.day - utcOffsetMs;
    const timeOfDayMs = hours * UNIT_MS.hour + minutes * UNIT_MS.minute;
    return formatWithUtcOffset(midnight + timeOfDayMs + getOffsetMs(todayMatch[4]), utcOffsetHours);
  }
  const origin = token.startsWith('date:now:hour') ? Math.floor(now / UNIT_MS.hour) * UNIT_MS.hour : now;
  return formatWithUtcOffset(origin + getOffsetMs(token), 0);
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
