import {type ReactNode, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  type Camera,
  type LatLng,
  Marker,
  Overlay,
  Polygon,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';

import type {MapMarker, MapOverlayProps, MapPolygon, MapViewProps} from 'services/mapView';
import {createGoogleMapStyle} from 'services/native/googleMapStyle';
import {useMapColors} from 'theme/mapColors';
import type {Coordinates} from 'types/location';
import {type MapBounds, type MapCamera, MAX_ZOOM, MIN_ZOOM} from 'types/map';

function toLatLng({lat, lon}: Coordinates): LatLng {
  return {latitude: lat, longitude: lon};
}

/** Android throws on an initial camera without `heading` or `pitch`. */
function toGoogleCamera({center, zoom}: MapCamera): Camera {
  return {center: toLatLng(center), zoom, heading: 0, pitch: 0};
}

function toBounds({latitude, longitude, latitudeDelta, longitudeDelta}: Region): MapBounds {
  // Across the antimeridian, Android reports a delta that is 360° too small.
  const widthDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: longitude - widthDeg / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + widthDeg / 2,
    north: latitude + latitudeDelta / 2,
  };
}

function GoogleOverlay({uri, bounds: {west, south, east, north}, opacity}: MapOverlayProps): ReactNode {
  return (
    <Overlay
      // New bounds apply before the new image is decoded, so one overlay would show the old image at the new bounds.
      key={[west, south, east, north].join()}
      image={{uri}}
      bounds={[
        [north, east],
        [south, west],
      ]}
      opacity={opacity}
    />
  );
}

function GooglePolygon({rings, ...props}: Omit<MapPolygon, 'id'>): ReactNode {
  const [outerRing = [], ...holes] = rings.map(ring => ring.map(([lon, lat]) => toLatLng({lat, lon})));
  return <Polygon tappable coordinates={outerRing} holes={holes} {...props} />;
}

/** Only iOS implements `tappable`. */
function GoogleMarker({coordinates, view, onPress}: MapMarker): ReactNode {
  return (
    <Marker coordinate={toLatLng(coordinates)} anchor={{x: 0.5, y: 0.5}} tappable={false} onPress={onPress}>
      {view}
    </Marker>
  );
}

export function GoogleMapView({
  camera,
  padding,
  marker,
  polygons,
  renderOverlay,
  onBoundsChange,
}: MapViewProps): ReactNode {
  const colors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  // Android ignores a camera command that precedes onMapReady.
  useEffect(() => {
    if (!isReady) {
      return;
    }
    if (isMotionReduced) {
      mapRef.current?.setCamera(toGoogleCamera(camera));
    } else {
      mapRef.current?.animateCamera(toGoogleCamera(camera));
    }
  }, [camera, isReady, isMotionReduced]);

  // On iOS, a polygon that is reordered among its siblings disappears.
  const sortedPolygons = [...polygons].sort((first, second) => (first.id < second.id ? -1 : 1));
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // Android reads the base color scheme only once, so the custom style alone follows the theme.
      userInterfaceStyle="light"
      customMapStyle={createGoogleMapStyle(colors)}
      initialCamera={toGoogleCamera(camera)}
      mapPadding={padding && {...padding, left: 0, right: 0}}
      /* eslint-disable @typescript-eslint/no-deprecated -- Only Apple Maps has a replacement. */
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      /* eslint-enable @typescript-eslint/no-deprecated */
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={region => onBoundsChange?.(toBounds(region))}>
      {renderOverlay?.(GoogleOverlay)}
      {sortedPolygons.map(({id, ...polygon}) => (
        <GooglePolygon key={id} {...polygon} />
      ))}
      {marker && <GoogleMarker {...marker} />}
    </MapView>
  );
}
