import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';

import type {Alert} from 'types/alert';
import {toEpochMs} from 'utils/time';
import {formatClockTime, formatTimeWithDay} from 'utils/timeFormat';

const NON_ZERO_OFFSET_PATTERN = /[+-](?!00:00)\d\d:\d\d$/;

const OFFSETS_BY_ABBREVIATION = new Map([
  ['ChST', '+10:00'],
  ['AST', '-04:00'],
  ['EDT', '-04:00'],
  ['EST', '-05:00'],
  ['CDT', '-05:00'],
  ['CST', '-06:00'],
  ['MDT', '-06:00'],
  ['MST', '-07:00'],
  ['PDT', '-07:00'],
  ['PST', '-08:00'],
  ['AKDT', '-08:00'],
  ['AKST', '-09:00'],
  ['HDT', '-09:00'],
  ['HST', '-10:00'],
  ['SST', '-11:00'],
]);

interface NamedOffset {
  name: string;
  /** `±hh:mm`. */
  offset: string;
}

function getStatedOffsets({headline, timeZoneAbbreviation}: Alert): NamedOffset[] {
  const words = timeZoneAbbreviation ? [timeZoneAbbreviation] : headline.split(/\W+/);
  return words.flatMap(name => {
    const offset = OFFSETS_BY_ABBREVIATION.get(name);
    return offset ? [{name, offset}] : [];
  });
}

/** An offset alone does not identify an abbreviation (-05:00 is both EST and CDT), so `alert` must state it. */
function getNamedOffset(timestamp: string, alert: Alert): NamedOffset {
  const offset = NON_ZERO_OFFSET_PATTERN.exec(timestamp)?.[0];
  const statedOffsets = getStatedOffsets(alert);
  if (!offset) {
    return statedOffsets.at(-1) ?? {name: 'UTC', offset: '+00:00'};
  }
  const numericName = `UTC${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
  return statedOffsets.find(candidate => candidate.offset === offset) ?? {name: numericName, offset};
}

/**
 * Formats `timestamp`, which belongs to `alert`, in the issuer's local time: `2:15 PM CDT`, `7:00 AM CST Sunday`, or
 * `2:15 PM UTC-5` when `alert` states no abbreviation for its offset.
 */
export function formatIssuerTime(timestamp: string, alert: Alert, now: number, is24Hour: boolean): string {
  const {name, offset} = getNamedOffset(timestamp, alert);
  // Hermes rejects an offset as a time zone, so both instants are shifted by the offset and formatted in UTC.
  const offsetMs = getTimezoneOffset(offset);
  const shiftedTime = toEpochMs(timestamp) + offsetMs;
  const format = {timeZone: 'UTC', is24Hour};
  const clockTime = formatClockTime(shiftedTime, format);
  return formatTimeWithDay(shiftedTime, now + offsetMs, format).replace(clockTime, `${clockTime} ${name}`);
}
