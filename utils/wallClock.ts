export interface WallClock {
  /** `yyyy-MM-dd`. */
  localDate: string;
  /** 0 to 23. */
  hour: number;
  minute: number;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns what a clock in `timeZone` reads at `time`. date-fns-tz is not used for this: it passes the reading through
 * a `Date` in the phone's zone, which adds an hour to a reading that falls in the phone's own DST gap.
 */
export function getWallClock(time: number, timeZone: string): WallClock {
  const [month = '', day = '', year = '', hour, minute] = getFormatter(timeZone).format(time).split(/\D+/);
  // Some engines write midnight as hour 24.
  return {localDate: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute)};
}
