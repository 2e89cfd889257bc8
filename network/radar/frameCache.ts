import {createStore, type StoreApi} from 'zustand/vanilla';

import type {ImageFileStore} from 'services/imageFileStore';
import type {RadarFrame} from 'weather/radar/frames';
import type {ImageArea} from 'weather/radar/imageArea';

/** The frames of one area. A file exists only as long as its frame. */
interface FrameCache {
  /** Oldest first. */
  frames: StoreApi<RadarFrame[]>;
  hasFrame: (area: ImageArea, time: number) => boolean;
  /** Replaces the frames of any other area. */
  addFrame: (area: ImageArea, time: number, png: ArrayBuffer) => void;
  retainFrames: (isRetained: (frame: RadarFrame) => boolean) => void;
}

export function createFrameCache(imageFiles: ImageFileStore): FrameCache {
  const frames = createStore<RadarFrame[]>(() => []);
  // A killed process leaves its files behind.
  imageFiles.deleteAllImages();

  function updateFrames(isRetained: (frame: RadarFrame) => boolean, addedFrames: RadarFrame[]): void {
    const retainedFrames = frames.getState().filter(isRetained);
    const removedFrames = frames.getState().filter(frame => !retainedFrames.includes(frame));
    if (addedFrames.length > 0 || removedFrames.length > 0) {
      frames.setState(
        [...retainedFrames, ...addedFrames].sort((first, second) => first.time - second.time),
        true,
      );
    }
    removedFrames.forEach(({uri}) => imageFiles.deleteImage(uri));
  }

  return {
    frames,
    hasFrame: (area, time) => frames.getState().some(frame => frame.area === area && frame.time === time),
    addFrame: (area, time, png) =>
      updateFrames(frame => frame.area === area, [{area, time, uri: imageFiles.writeImage(png)}]),
    retainFrames: isRetained => updateFrames(isRetained, []),
  };
}
