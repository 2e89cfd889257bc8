import {Semaphore} from 'async-mutex';
import {isCancel} from 'axios';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {describeError} from 'network/errors';
import {createFrameCache} from 'network/radar/frameCache';
import {fetchRadarImage, fetchRadarTimes} from 'network/radar/wms';
import type {DeviceServices} from 'services/deviceServices';
import type {Viewport} from 'types/map';
import {logger} from 'utils/logger';
import {isFresh, MINUTE_MS} from 'utils/time';
import {isInLoop, type RadarFrame, selectFrameTimes} from 'weather/radar/frames';
import {type ImageArea, selectImageArea} from 'weather/radar/imageArea';
import {getVisiblePart} from 'weather/radar/mercator';
import type {RadarRegion} from 'weather/radar/regions';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;
/** The server publishes an image about this often. */
const TIME_LIST_MAX_AGE_MS = 2 * MINUTE_MS;
/** With the request for warnings, the Radar screen has at most four requests in flight. */
const MAX_CONCURRENT_REQUESTS = 3;
const MAX_FIRST_FRAME_ATTEMPTS = 2;

/** `ready` begins with the first image of the viewport's area, while the older ones are still loading. */
type RadarStatus = 'stopped' | 'loading' | 'ready' | 'failed' | 'outsideCoverage';

export interface RadarLoader {
  status: StoreApi<RadarStatus>;
  /** Oldest first. Unless the status is `ready`, they can be old or cover only part of the viewport. */
  frames: StoreApi<RadarFrame[]>;
  setViewport: (viewport: Viewport) => void;
  /** Keeps the frames of the viewport current until the returned function is called. */
  start: () => () => void;
  retry: () => void;
}

type RadarServices = Pick<DeviceServices, 'httpClient' | 'clock' | 'imageFiles'>;

/** Calls `request` unless `signal` is aborted. Resolves to true when it succeeds. */
async function attemptRequest(request: () => Promise<void>, signal: AbortSignal): Promise<boolean> {
  if (signal.aborted) {
    return false;
  }
  try {
    await request();
    return true;
  } catch (error) {
    if (!isCancel(error)) {
      logger.warn(`A radar request failed: ${describeError(error)}`);
    }
    return false;
  }
}

export function createRadarLoader({httpClient, clock, imageFiles}: RadarServices): RadarLoader {
  const status = createStore<RadarStatus>(() => 'stopped');
  const cache = createFrameCache(imageFiles);
  let viewportArea: ImageArea | null = null;
  let timeList: {region: RadarRegion; times: number[]; fetchedAt: number} | null = null;
  let abortController = new AbortController();
  let failedAt = 0;

  async function updateTimeList(region: RadarRegion, signal: AbortSignal): Promise<void> {
    if (timeList?.region !== region || !isFresh(timeList.fetchedAt, clock.getTime(), TIME_LIST_MAX_AGE_MS)) {
      timeList = {region, times: await fetchRadarTimes(httpClient, region, signal), fetchedAt: clock.getTime()};
    }
  }

  async function loadFrame(area: ImageArea, time: number, signal: AbortSignal): Promise<void> {
    if (cache.hasFrame(area, time)) {
      return;
    }
    const png = await fetchRadarImage(httpClient, area, time, signal);
    if (!signal.aborted) {
      cache.addFrame(area, time, png);
    }
  }

  /** Loads the newest of `times`, else the second newest. Returns the times that remain, or null when both fail. */
  async function loadFirstFrame(area: ImageArea, times: number[], signal: AbortSignal): Promise<number[] | null> {
    for (const [index, time] of times.slice(0, MAX_FIRST_FRAME_ATTEMPTS).entries()) {
      if (await attemptRequest(() => loadFrame(area, time, signal), signal)) {
        return times.slice(index + 1);
      }
    }
    return null;
  }

  async function loadLoop(area: ImageArea, signal: AbortSignal): Promise<void> {
    const hasTimeList = await attemptRequest(() => updateTimeList(area.region, signal), signal);
    const times = hasTimeList && timeList ? selectFrameTimes(timeList.times, clock.getTime()) : [];
    const remainingTimes = await loadFirstFrame(area, times, signal);
    if (signal.aborted) {
      return;
    }
    if (!remainingTimes) {
      failedAt = clock.getTime();
      status.setState('failed');
      return;
    }
    cache.retainFrames(({time}) => times.includes(time));
    status.setState('ready');
    const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);
    await Promise.all(
      remainingTimes.map(time =>
        semaphore.runExclusive(() => attemptRequest(() => loadFrame(area, time, signal), signal)),
      ),
    );
  }

  function reload(): void {
    abortController.abort();
    abortController = new AbortController();
    cache.retainFrames(({time, uri}) => isInLoop(time, clock.getTime()) && imageFiles.hasImage(uri));
    status.setState(viewportArea ? 'loading' : 'outsideCoverage');
    if (viewportArea) {
      void loadLoop(viewportArea, abortController.signal);
    }
  }

  function reloadIfDue(): void {
    const now = clock.getTime();
    const isRetryDue = status.getState() === 'failed' && !isFresh(failedAt, now, RETRY_INTERVAL_MS);
    const isRefreshDue = status.getState() === 'ready' && !isFresh(timeList?.fetchedAt ?? 0, now, REFRESH_INTERVAL_MS);
    if (isRetryDue || isRefreshDue) {
      reload();
    }
  }

  function setViewport(viewport: Viewport): void {
    const previousArea = viewportArea;
    viewportArea = selectImageArea(viewport, previousArea);
    // A loop that plays out of view would make the visible map look like clear weather.
    cache.retainFrames(({area}) => getVisiblePart(area.extent, viewport) !== null);
    if (viewportArea !== previousArea && status.getState() !== 'stopped') {
      reload();
    }
  }

  function start(): () => void {
    reload();
    const unsubscribe = clock.subscribe(reloadIfDue);
    return () => {
      unsubscribe();
      abortController.abort();
      status.setState('stopped');
    };
  }

  function retry(): void {
    timeList = null;
    reload();
  }

  return {status, frames: cache.frames, setViewport, start, retry};
}
