import type {PropsWithChildren, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from 'components/content/Button';
import {EmptyState} from 'components/content/EmptyState';
import {TabScrollView} from 'components/content/Screen';
import type {LocationProps} from 'components/locations/locationProps';
import {RadarTopBar, TOP_BAR_MARGIN} from 'components/radar/RadarTopBar';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useServices} from 'hooks/useRuntime';

const NWS_RADAR_URL = 'https://radar.weather.gov';

/** The frame of the Radar tab when there is no map. The location dropdown keeps its position. */
export function RadarStateFrame({location, children}: PropsWithChildren<Partial<LocationProps>>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <TabScrollView style={{marginTop: insets.top}} contentContainerStyle={{paddingTop: TOP_BAR_MARGIN}}>
      {location && <RadarTopBar location={location} />}
      {children}
    </TabScrollView>
  );
}

export function NoMapState(): ReactNode {
  const {system} = useServices();
  return (
    <EmptyState
      illustration="rain"
      badge="map"
      title="No map in this version"
      message="You can still see the radar on the National Weather Service’s website.">
      <Button icon="open-outline" label="Open radar.weather.gov" onPress={() => system.openUrl(NWS_RADAR_URL)} />
    </EmptyState>
  );
}

export function NoRegionState(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration="ovc"
      badge="radio"
      title="No radar for this location"
      message="The National Weather Service has no radar images of this area.">
      <Button variant="outlined" label="See alerts" onPress={() => navigation.navigate('Tabs', {screen: 'Alerts'})} />
    </EmptyState>
  );
}

export function LocatingState(): ReactNode {
  return (
    <EmptyState
      illustration="rain_showers"
      badge="locate"
      title="Finding your position…"
      message="The radar opens as soon as your phone knows where you are."
    />
  );
}
