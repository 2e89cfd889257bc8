import type {ComponentType, ReactNode} from 'react';
import {useStore} from 'zustand';

import {type RadarProps, useSelectedFrame} from 'hooks/useRadar';
import type {MapOverlayProps} from 'services/mapView';
import {unprojectExtent} from 'weather/radar/mercator';

/** The map's labels lie below the overlay. */
const ECHO_OPACITY = 0.7;

interface RadarOverlayProps extends RadarProps {
  Overlay: ComponentType<MapOverlayProps>;
}

export function RadarOverlay({radar, Overlay}: RadarOverlayProps): ReactNode {
  const {frame} = useSelectedFrame(radar);
  const isStopped = useStore(radar.status, status => status === 'stopped');
  // A stopped loader can hold expired frames, which it discards when it starts.
  if (!frame || isStopped) {
    return null;
  }
  return <Overlay uri={frame.uri} bounds={unprojectExtent(frame.area.extent)} opacity={ECHO_OPACITY} />;
}
