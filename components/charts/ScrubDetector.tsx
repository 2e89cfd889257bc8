import {type PropsWithChildren, type ReactNode, useLayoutEffect} from 'react';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {useRootNavigation} from 'hooks/useRootNavigation';

/** Smaller than the touch slop of a scroll view, so a horizontal drag activates before the screen scrolls. */
const ACTIVATION_DISTANCE = 5;
const MAX_VERTICAL_DISTANCE = 8;

interface ScrubDetectorProps extends PropsWithChildren {
  testID: string;
  /** `x` is relative to the child. The touch may go on to scroll the screen. */
  onTouch: (x: number) => void;
  onDrag: (x: number) => void;
}

/** Follows a horizontal drag on its child and leaves a vertical one to the enclosing scroll view. */
export function ScrubDetector({testID, onTouch, onDrag, children}: ScrubDetectorProps): ReactNode {
  const navigation = useRootNavigation();
  // From iOS 26 a rightward drag anywhere on a screen navigates back. This keeps only the swipe from the edge.
  useLayoutEffect(() => navigation.setOptions({fullScreenGestureEnabled: false}), [navigation]);

  const drag = usePanGesture({
    testID,
    disableReanimated: true,
    // @ts-expect-error The types have it as a prop of GestureDetector, which loses it on each configuration update.
    touchAction: 'pan-y',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onBegin: ({x}) => onTouch(x),
    onUpdate: ({x}) => onDrag(x),
  });
  return <GestureDetector gesture={drag}>{children}</GestureDetector>;
}
