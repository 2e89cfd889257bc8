import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from 'utils/time';

const UNIT_MS = {second: SECOND_MS, minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS};

function getOffsetMs(offsetText) {
  return [...offsetText.matchAll(/([+-]?\d+) (second|minute|hour|day)s?/g)].reduce(
    (total, [, amount, unit]) => total + Number(amount) * UNIT_MS[unit],
    0,
  );
}

function formatWithUtcOffset(time, utcOffsetHours) {
  const localTime = new Date(time + utcOffsetHours * HOUR_MS).toISOString().slice(0, 19);
  return `${localTime}${utcOffsetHours < 0 ? '-' : '+'}${String(Math.abs(utcOffsetHours)).padStart(2, '0')}:00`;
}

/** Resolves `date:now -44 seconds`, `date:now:hour 5 hours` or `date:today 06:00:-10 +1 days`. */
export function resolveDateToken(token, now) {
  const todayMatch = /^date:today (\d+):(\d+):([+-]?\d+)(.*)$/.exec(token);
  if (todayMatch) {
    const [hours, minutes, utcOffsetHours] = todayMatch.slice(1, 4).map(Number);
    const utcOffsetMs = utcOffsetHours * HOUR_MS;
    const midnight = Math.floor((now + utcOffsetMs) / DAY_MS) * DAY_MS - utcOffsetMs;
    const timeOfDayMs = hours * HOUR_MS + minutes * MINUTE_MS;
    return formatWithUtcOffset(midnight + timeOfDayMs + getOffsetMs(todayMatch[4]), utcOffsetHours);
  }
  const origin = token.startsWith('date:now:hour') ? Math.floor(now / HOUR_MS) * HOUR_MS : now;
  return formatWithUtcOffset(origin + getOffsetMs(token), 0);
}
