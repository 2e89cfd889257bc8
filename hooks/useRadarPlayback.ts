import {useEffect} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {useIsScreenReaderEnabled} from 'hooks/useIsScreenReaderEnabled';
import type {Radar} from 'hooks/useRadar';
import {findFrameIndex} from 'weather/radar/frames';

const FRAME_DURATION_MS = 500;

interface RadarPlayback {
  isPlaying: boolean;
  togglePlayback: () => void;
  pause: () => void;
  /** Pauses at the frame that is nearest to `index`. */
  seekToFrame: (index: number) => void;
}

/** An `index` at or beyond the newest frame stores null, so that the selection follows newer frames. */
function selectFrame(radar: Radar, index: number): void {
  const olderFrames = radar.frames.getState().slice(0, -1);
  radar.selectedTime.setState(olderFrames[Math.max(index, 0)]?.time ?? null);
}

function selectNextFrame(radar: Radar): void {
  const frames = radar.frames.getState();
  selectFrame(radar, (findFrameIndex(frames, radar.selectedTime.getState()) + 1) % frames.length);
}

/** Runs the loop. Call it once per `radar`. */
export function useRadarPlayback(radar: Radar): RadarPlayback {
  const isMotionReduced = useReducedMotion();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isPlaying = useStore(radar.isPlayRequested) ?? !(isMotionReduced || isScreenReaderEnabled);
  const isStopped = useStore(radar.status, status => status === 'stopped');
  const hasLoop = useStore(radar.frames, frames => frames.length > 1);
  const isAdvancing = isPlaying && hasLoop && !isStopped;

  useEffect(() => {
    const timer = isAdvancing ? setInterval(() => selectNextFrame(radar), FRAME_DURATION_MS) : undefined;
    return () => clearInterval(timer);
  }, [radar, isAdvancing]);

  const pause = (): void => radar.isPlayRequested.setState(false);
  return {
    isPlaying,
    togglePlayback: () => radar.isPlayRequested.setState(!isPlaying),
    pause,
    seekToFrame: index => {
      pause();
      selectFrame(radar, Math.round(index));
    },
  };
}
