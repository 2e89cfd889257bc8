import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {createStore, type StoreApi} from 'zustand/vanilla';

import {useIsOnline} from 'hooks/useDeviceState';
import {useServices} from 'hooks/useRuntime';
import {createRadarLoader, type RadarLoader} from 'network/radar/radarLoader';
import type {Viewport} from 'types/map';
import {findFrameIndex, type RadarFrame} from 'weather/radar/frames';

/** The state is in stores, so that a frame change re-renders only their subscribers. */
export interface Radar extends RadarLoader {
  /** Null follows the newest frame. */
  selectedTime: StoreApi<number | null>;
  /** Null until the user plays or pauses. */
  isPlayRequested: StoreApi<boolean | null>;
}

export interface RadarProps {
  radar: Radar;
}

/** Loads the frames of `viewport` while `isActive`. The caller does not re-render when they change. */
export function useRadar(viewport: Viewport, isActive: boolean): Radar {
  const services = useServices();
  const isOnline = useIsOnline();
  const [radar] = useState<Radar>(() => ({
    ...createRadarLoader(services),
    selectedTime: createStore<number | null>(() => null),
    isPlayRequested: createStore<boolean | null>(() => null),
  }));

  useEffect(() => radar.setViewport(viewport), [radar, viewport]);
  // Also runs after a reconnection.
  useEffect(() => (isActive ? radar.start() : undefined), [radar, isActive, isOnline]);
  // Each visit begins at the newest frame.
  useEffect(() => radar.selectedTime.setState(null), [radar, isActive]);
  return radar;
}

interface SelectedFrame {
  /** Undefined while no frame is loaded. */
  frame: RadarFrame | undefined;
  index: number;
  frameCount: number;
}

export function useSelectedFrame(radar: Radar): SelectedFrame {
  const frames = useStore(radar.frames);
  const index = findFrameIndex(frames, useStore(radar.selectedTime));
  return {frame: frames[index], index, frameCount: frames.length};
}
