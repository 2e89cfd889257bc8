import {groupByKey} from 'utils/groupByKey';
import {HOUR_MS, MINUTE_MS} from 'utils/time';
import type {ImageArea} from 'weather/radar/imageArea';

/** A downloaded image. */
export interface RadarFrame {
  /** In epoch milliseconds. */
  time: number;
  area: ImageArea;
  uri: string;
}

const FRAME_INTERVAL_MS = 5 * MINUTE_MS;
/** Half of the server's retention period. An expired time yields a transparent image instead of an error. */
const LOOP_DURATION_MS = HOUR_MS;
/** Longer than the publication delay and the refresh interval together. */
const MAX_NEWEST_FRAME_AGE_MS = 20 * MINUTE_MS;

export function isInLoop(time: number, now: number): boolean {
  return now - time < LOOP_DURATION_MS;
}

export function isLoopOutdated(newestTime: number, now: number): boolean {
  return now - newestTime > MAX_NEWEST_FRAME_AGE_MS;
}

function getNearestMark(time: number): number {
  return Math.round(time / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS;
}

function findNearestTime(times: number[], mark: number): number {
  return times.reduce((nearest, time) => (Math.abs(time - mark) < Math.abs(nearest - mark) ? time : nearest));
}

/**
 * Returns one of `listedTimes` for each 5-minute mark of the last hour, newest first. The marks are fixed, so that a
 * refresh selects the frames that are already downloaded. The newest time always represents its mark.
 */
export function selectFrameTimes(listedTimes: number[], now: number): number[] {
  const newestTime = Math.max(...listedTimes);
  // The device's clock can be behind the server's.
  const endTime = Math.max(now, newestTime);
  return [...groupByKey(listedTimes, getNearestMark)]
    .map(([mark, times]) => (times.includes(newestTime) ? newestTime : findNearestTime(times, mark)))
    .filter(time => isInLoop(time, endTime))
    .sort((first, second) => second - first);
}

/** Returns the index of the frame at `selectedTime`, else of the newest. `frames` are oldest first. */
export function findFrameIndex(frames: RadarFrame[], selectedTime: number | null): number {
  const index = frames.findIndex(({time}) => time === selectedTime);
  return index === -1 ? frames.length - 1 : index;
}
