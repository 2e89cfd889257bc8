import {useEffect, useEffectEvent, useState, type WheelEvent} from 'react';
import {usePanGesture, usePinchGesture, useSimultaneousGestures} from 'react-native-gesture-handler';

import {moveCamera, type ScreenPoint, zoomCamera} from 'dev/radar/screenProjection';
import type {MapCamera} from 'types/map';

export const MAP_IDLE_DELAY_MS = 150;
const WHEEL_PIXELS_PER_ZOOM = 250;

interface MapGestures {
  camera: MapCamera;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Only a browser sends this event. */
  wheelProps: {onWheel: (event: WheelEvent) => void};
}

/** Moves a camera that starts at `requestedCamera` and is centered on `center`. Calls `onIdle` after each move. */
export function useMapGestures(
  requestedCamera: MapCamera,
  center: ScreenPoint,
  onIdle: (camera: MapCamera) => void,
): MapGestures {
  const [state, setState] = useState({requestedCamera, camera: requestedCamera});
  if (state.requestedCamera !== requestedCamera) {
    setState({requestedCamera, camera: requestedCamera});
  }

  function updateCamera(update: (camera: MapCamera) => MapCamera): void {
    setState(previousState => ({...previousState, camera: update(previousState.camera)}));
  }

  function zoomAroundPoint(left: number, top: number, zoomChange: number): void {
    updateCamera(camera => zoomCamera(camera, zoomChange, {left: left - center.left, top: top - center.top}));
  }

  function handleWheel({currentTarget, clientX, clientY, deltaY}: WheelEvent): void {
    const {left, top} = currentTarget.getBoundingClientRect();
    zoomAroundPoint(clientX - left, clientY - top, -deltaY / WHEEL_PIXELS_PER_ZOOM);
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    disableReanimated: true,
    onUpdate: ({changeX, changeY}) => updateCamera(camera => moveCamera(camera, {left: -changeX, top: -changeY})),
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    disableReanimated: true,
    onUpdate: ({focalX, focalY, scaleChange}) => zoomAroundPoint(focalX, focalY, Math.log2(scaleChange)),
  });

  const notifyIdle = useEffectEvent(onIdle);
  useEffect(() => {
    const timer = setTimeout(() => notifyIdle(state.camera), MAP_IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state.camera]);

  return {camera: state.camera, gesture: useSimultaneousGestures(pan, pinch), wheelProps: {onWheel: handleWheel}};
}
