import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedScrollHandler, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AlertBanner} from 'components/alerts/AlertBanner';
import {CardBoundary} from 'components/content/CardBoundary';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {CollapsingTopBar} from 'components/home/CollapsingTopBar';
import {WeatherFreshnessNotice} from 'components/forecast/FreshnessNotice';
import {SkyHeader} from 'components/home/SkyHeader';
import {WeatherCards} from 'components/home/WeatherCards';
import type {LocationProps} from 'components/locations/locationProps';
import {UndeliverableAlertsNotice} from 'components/monitoring/UndeliverableAlertsNotice';
import {useManualRefresh} from 'hooks/useRefresh';
import {useSky} from 'hooks/useSky';
import {CARD_GAP, SCREEN_MARGIN, useTheme} from 'theme';

/** Without the top inset, at a font scale of 1. The measured height replaces it. */
const ESTIMATED_TOP_BAR_HEIGHT = 62;

/** Continues the sky in the area that a pull to refresh reveals. */
function OverscrollBackground({location}: LocationProps): ReactNode {
  const [topColor] = useSky(location).gradient;
  return <View style={[styles.overscroll, {backgroundColor: topColor}]} />;
}

export interface PageProps extends LocationProps {
  /** False for the neighbor that a swipe reveals. It renders its header only. */
  isActive: boolean;
}

export function WeatherPage({location, isActive}: PageProps): ReactNode {
  const {colors} = useTheme();
  const [topBarHeight, setTopBarHeight] = useState(useSafeAreaInsets().top + ESTIMATED_TOP_BAR_HEIGHT);
  const manualRefresh = useManualRefresh(location);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  return (
    <>
      <OverscrollBackground location={location} />
      <CollapsingTopBar
        location={location}
        isActive={isActive}
        scrollOffset={scrollOffset}
        onHeightChange={setTopBarHeight}
      />
      <Animated.ScrollView
        testID="home-scroll-view"
        onScroll={handleScroll}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{flexGrow: 1, backgroundColor: colors.background}}
        refreshControl={
          <PullToRefresh
            {...manualRefresh}
            tintColor={colors.onSky}
            progressViewOffset={topBarHeight}
            style={{zIndex: 1}}
          />
        }>
        <SkyHeader location={location} topBarHeight={topBarHeight} scrollOffset={scrollOffset} />
        <View style={styles.cards}>
          <CardBoundary title="Alerts">
            <AlertBanner location={location} />
          </CardBoundary>
          <WeatherFreshnessNotice location={location} />
          <UndeliverableAlertsNotice />
          {isActive && <WeatherCards location={location} />}
        </View>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  overscroll: {position: 'absolute', top: 0, left: 0, right: 0, height: '50%'},
  cards: {gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
});
