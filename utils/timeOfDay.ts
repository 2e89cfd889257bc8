import type {WallClock} from 'utils/wallClock';

export type TimeOfDay = Pick<WallClock, 'hour' | 'minute'>;

/** `text` is `HH:mm`. */
export function parseTimeOfDay(text: string): TimeOfDay {
  const [hour, minute] = text.split(':');
  return {hour: Number(hour), minute: Number(minute)};
}
