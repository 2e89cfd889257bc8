import {memo, type ReactNode, useDeferredValue, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {ProblemPage} from 'components/home/ProblemPage';
import {type PageProps, WeatherPage} from 'components/home/WeatherPage';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useServices} from 'hooks/useRuntime';
import type {SavedLocation} from 'types/location';

/** Larger than the touch slop of a scroll view, so the hourly strip and the vertical scroll activate first. */
const ACTIVATION_DISTANCE = 24;
const MAX_VERTICAL_DISTANCE = 16;
/** A release selects the page that the finger's velocity would reach in this time. */
const PROJECTION_SECONDS = 0.25;
const SETTLE_DURATION_MS = 180;

const LocationPage = memo(function LocationPage({location, isActive}: PageProps): ReactNode {
  const problem = useLocationProblem(location);
  return problem ? (
    <ProblemPage location={location} problem={problem} />
  ) : (
    <WeatherPage location={location} isActive={isActive} />
  );
});

interface LocationPagerProps {
  locations: SavedLocation[];
  selectedIndex: number;
  onSelect: (locationId: string) => void;
}

/** Mounts the selected page, and its neighbors during a swipe only, so its cost does not grow with `locations`. */
export function LocationPager({locations, selectedIndex, onSelect}: LocationPagerProps): ReactNode {
  const {system} = useServices();
  const {width} = useSafeAreaFrame();
  const [isSwiping, setIsSwiping] = useState(false);
  /** The fractional index of the page in view. */
  const position = useSharedValue(selectedIndex);
  // The previous page is unmounted only after the selected one has been painted.
  const paintedIndex = useDeferredValue(selectedIndex);
  const minIndex = Math.max(selectedIndex - 1, 0);
  const maxIndex = Math.min(selectedIndex + 1, locations.length - 1);

  useLayoutEffect(() => position.set(selectedIndex), [position, selectedIndex]);

  function finishSwipe(index: number): void {
    const location = locations[index];
    if (location && index !== selectedIndex) {
      system.playHaptic('selection');
      onSelect(location.id);
    }
    setIsSwiping(false);
  }

  const swipe = usePanGesture({
    testID: 'location-swipe',
    enabled: locations.length > 1,
    // @ts-expect-error The types have it as a prop of GestureDetector, which loses it on each configuration update.
    touchAction: 'pan-y',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onActivate: () => scheduleOnRN(setIsSwiping, true),
    onUpdate: ({translationX}) => position.set(clamp(selectedIndex - translationX / width, minIndex, maxIndex)),
    onDeactivate: ({translationX, velocityX}) => {
      const projectedDistance = translationX + velocityX * PROJECTION_SECONDS;
      const index = clamp(Math.round(selectedIndex - projectedDistance / width), minIndex, maxIndex);
      position.set(withTiming(index, {duration: SETTLE_DURATION_MS}, () => scheduleOnRN(finishSwipe, index)));
    },
  });
  const trackStyle = useAnimatedStyle(() => ({transform: [{translateX: -position.get() * width}]}));

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[{flex: 1, width: width * locations.length}, trackStyle]}>
          {locations.map(
            (location, index) =>
              (index === paintedIndex || Math.abs(index - selectedIndex) <= (isSwiping ? 1 : 0)) && (
                <View
                  key={location.id}
                  aria-hidden={index !== selectedIndex}
                  style={[styles.page, {left: index * width, width}]}>
                  <LocationPage location={location} isActive={index === selectedIndex || index === paintedIndex} />
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  page: {position: 'absolute', top: 0, bottom: 0, overflow: 'hidden'},
});
