import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {WarningMap} from 'components/radar/WarningMap';
import {useNativeViews} from 'hooks/useNativeViews';
import {SCREEN_MARGIN} from 'theme';
import type {Alert} from 'types/alert';
import type {Coordinates} from 'types/location';
import {fitCameraToAlert} from 'weather/radar/warnings';

const MAP_HEIGHT = 168;
/** The minimum distance from the polygons and the marker to the edge of the map. */
const MAP_INSET = 24;

interface AlertAreaMapProps {
  alert: Alert;
  coordinates: Coordinates | null;
}

/** A static map for a card of full width. It renders nothing without a polygon, or in a build without a map. */
export function AlertAreaMap({alert, coordinates}: AlertAreaMapProps): ReactNode {
  const {MapView} = useNativeViews();
  const {width} = useSafeAreaFrame();
  const camera = useMemo(() => {
    const size = {width: width - 2 * (SCREEN_MARGIN + MAP_INSET), height: MAP_HEIGHT - 2 * MAP_INSET};
    return alert.polygons.length > 0 ? fitCameraToAlert(alert, coordinates, size) : null;
  }, [alert, coordinates, width]);

  if (!MapView || !camera) {
    return null;
  }
  return (
    <View accessible role="img" aria-label="Map of the alert area">
      <View aria-hidden style={styles.map}>
        <WarningMap camera={camera} alerts={[alert]} coordinates={coordinates} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {height: MAP_HEIGHT, pointerEvents: 'none'},
});
