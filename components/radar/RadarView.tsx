import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'components/content/IconButton';
import {VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {RADAR_CARD_HEIGHT, RadarCard} from 'components/radar/RadarCard';
import {RadarNotice} from 'components/radar/RadarNotice';
import {RadarOverlay} from 'components/radar/RadarOverlay';
import {RadarSummarySheet} from 'components/radar/RadarSummarySheet';
import {RadarTopBar, TOP_BAR_MARGIN} from 'components/radar/RadarTopBar';
import {useFloatingStyle} from 'components/radar/useFloatingStyle';
import {WarningMap} from 'components/radar/WarningMap';
import {WarningsButton} from 'components/radar/WarningsButton';
import {useShowAlertDetail} from 'hooks/useAlertNavigation';
import {useIsScreenVisible} from 'hooks/useIsScreenVisible';
import {useMapCamera} from 'hooks/useMapCamera';
import {useMapWarnings} from 'hooks/useMapWarnings';
import {useRadar} from 'hooks/useRadar';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN, TAB_BAR_HEIGHT} from 'theme';
import type {Alert} from 'types/alert';
import type {Coordinates} from 'types/location';
import {isAlertInViewport} from 'weather/radar/warnings';

/** Polygons are drawn in an area this many times as wide and high as the viewport, so that a pan reveals them. */
const DRAWN_AREA_SCALE = 3;

interface RadarViewProps extends LocationProps {
  coordinates: Coordinates;
}

/** The full-screen map and the controls that float above it. */
export function RadarView({location, coordinates}: RadarViewProps): ReactNode {
  const showAlertDetail = useShowAlertDetail(location);
  const floatingStyle = useFloatingStyle();
  const isActive = useIsScreenVisible();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);

  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(RADAR_CARD_HEIGHT);
  const size = {width: frame.width, height: frame.height - TAB_BAR_HEIGHT - insets.bottom};
  const padding = {top: insets.top + TOP_BAR_MARGIN + MIN_TOUCH_SIZE, bottom: cardHeight + SCREEN_MARGIN};
  const {camera, viewport, handleBoundsChange, recenter} = useMapCamera(coordinates, size, padding);

  const radar = useRadar(viewport, isActive);
  const warnings = useMapWarnings(location, isActive);
  const drawnArea = {...viewport, width: DRAWN_AREA_SCALE * viewport.width, height: DRAWN_AREA_SCALE * viewport.height};
  const drawnAlerts = warnings.alerts.filter(alert => isAlertInViewport(alert, drawnArea));
  const uncoveredArea = {...viewport, height: size.height - padding.top - padding.bottom};
  const visibleWarnings = {...warnings, alerts: drawnAlerts.filter(alert => isAlertInViewport(alert, uncoveredArea))};

  const openSummary = (): void => setIsSummaryOpen(true);
  const closeSummary = (): void => setIsSummaryOpen(false);

  function openAlert(alert: Alert): void {
    closeSummary();
    showAlertDetail(alert);
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <WarningMap
          camera={camera}
          padding={padding}
          coordinates={coordinates}
          alerts={drawnAlerts}
          renderOverlay={Overlay => <RadarOverlay radar={radar} Overlay={Overlay} />}
          onBoundsChange={handleBoundsChange}
          onAlertPress={openAlert}
        />
      </View>
      <VerticalStack gap={6} style={[styles.topControls, {marginTop: insets.top + TOP_BAR_MARGIN}]}>
        <RadarTopBar location={location}>
          <IconButton
            icon="reader-outline"
            label="Radar summary"
            size={22}
            onPress={openSummary}
            style={floatingStyle}
          />
          <IconButton icon="locate-outline" label="Recenter map" onPress={recenter} style={floatingStyle} />
        </RadarTopBar>
        <RadarNotice radar={radar} location={location} viewport={viewport} />
        <WarningsButton warnings={visibleWarnings} onPress={openSummary} />
      </VerticalStack>
      <View style={styles.card} onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
        <RadarCard radar={radar} location={location} onRecenter={recenter} />
      </View>
      {isSummaryOpen && (
        <RadarSummarySheet
          location={location}
          coordinates={coordinates}
          warnings={visibleWarnings}
          onAlertPress={openAlert}
          onClose={closeSummary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  topControls: {marginHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none'},
  card: {position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, bottom: SCREEN_MARGIN},
});
