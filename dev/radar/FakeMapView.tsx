import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {createContext, type ReactNode, use, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useCompetingGestures, useTapGesture} from 'react-native-gesture-handler';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Svg, {Image, Path, Text} from 'react-native-svg';

import {BaseMap, MapLabels} from 'dev/radar/BaseMap';
import {createOutline} from 'dev/radar/outlines';
import {createScreenProjection, formatPath, getScreenPoint, moveCamera} from 'dev/radar/screenProjection';
import {useMapGestures} from 'dev/radar/useMapGestures';
import type {MapOverlayProps, MapPolygon, MapViewProps} from 'services/mapView';
import {FONT_FAMILIES, TAB_BAR_HEIGHT} from 'theme';
import {useMapColors} from 'theme/mapColors';
import type {Size, Viewport} from 'types/map';
import {getViewportExtent, projectBounds, unprojectExtent} from 'weather/radar/mercator';

const NO_PADDING = {top: 0, bottom: 0};
const ViewportContext = createContext<Viewport>({center: {lat: 0, lon: 0}, zoom: 0, width: 0, height: 0});

function FakeOverlay({uri, bounds, opacity}: MapOverlayProps): ReactNode {
  const extent = projectBounds(bounds);
  const toScreenPoint = createScreenProjection(use(ViewportContext), extent);
  const {left, top} = toScreenPoint({x: extent.minX, y: extent.maxY});
  const corner = toScreenPoint({x: extent.maxX, y: extent.minY});
  const frame = {x: left, y: top, width: corner.left - left, height: corner.top - top};
  return <Image testID="map-overlay" href={{uri}} opacity={opacity} preserveAspectRatio="none" {...frame} />;
}

function FakePolygon({rings, fillColor, strokeColor, strokeWidth}: MapPolygon): ReactNode {
  const path = formatPath(rings.map(createOutline), use(ViewportContext));
  return (
    <Path
      d={path}
      fill={fillColor}
      fillRule="evenodd"
      stroke={strokeColor}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}

export function FakeMapView({
  camera: requestedCamera,
  padding = NO_PADDING,
  marker,
  polygons,
  renderOverlay,
  onBoundsChange,
}: MapViewProps): ReactNode {
  const colors = useMapColors();
  const frame = useSafeAreaFrame();
  // Jest sends no layout event, so there the map keeps the size of a tab.
  const [{width, height}, setSize] = useState<Size>({width: frame.width, height: frame.height - TAB_BAR_HEIGHT});
  const innerHeight = height - padding.top - padding.bottom;
  const center = {left: width / 2, top: padding.top + innerHeight / 2};

  const {camera, gesture, wheelProps} = useMapGestures(requestedCamera, center, idleCamera =>
    onBoundsChange?.(unprojectExtent(getViewportExtent({...idleCamera, width, height: innerHeight}))),
  );
  const viewport = useMemo(
    () => ({...moveCamera(camera, {left: 0, top: height / 2 - center.top}), width, height}),
    [camera, width, height, center.top],
  );

  const sortedPolygons = [...polygons].sort((first, second) => first.zIndex - second.zIndex);
  const tap = useTapGesture({
    testID: 'map-tap',
    disableReanimated: true,
    onActivate: ({x, y}) => {
      const {lat, lon} = moveCamera(camera, {left: x - center.left, top: y - center.top}).center;
      sortedPolygons
        .findLast(({rings}) => booleanPointInPolygon([lon, lat], {type: 'Polygon', coordinates: rings}))
        ?.onPress();
    },
  });

  return (
    <GestureDetector gesture={useCompetingGestures(gesture, tap)}>
      <View
        style={[StyleSheet.absoluteFill, {overflow: 'hidden', backgroundColor: colors.water}]}
        // A hidden screen has no size in a browser.
        onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)}
        {...wheelProps}>
        <Svg width={width} height={height}>
          <ViewportContext value={viewport}>
            <BaseMap viewport={viewport} />
            {renderOverlay?.(FakeOverlay)}
            {sortedPolygons.map(polygon => (
              <FakePolygon key={polygon.id} {...polygon} />
            ))}
            <MapLabels viewport={viewport} />
            {/* In the position of Google's logo. */}
            <Text
              transform={`translate(10 ${height - padding.bottom - 10})`}
              fontSize={11}
              fontFamily={FONT_FAMILIES.bold}
              fill={colors.label}>
              Sample map
            </Text>
          </ViewportContext>
        </Svg>
        {marker && (
          <View style={[styles.markerAnchor, getScreenPoint(marker.coordinates, viewport)]}>{marker.view}</View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  markerAnchor: {position: 'absolute', width: 0, height: 0, alignItems: 'center', justifyContent: 'center'},
});
