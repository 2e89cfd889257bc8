import {IsRestoringProvider} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {AddButton} from 'components/content/AddButton';
import {Notice} from 'components/content/Notice';
import {PullToRefresh} from 'components/content/PullToRefresh';
import {TabScreen} from 'components/content/Screen';
import {LocationCard} from 'components/locations/LocationCard';
import {LocationLimitNotice} from 'components/locations/LocationLimitNotice';
import {LocationMenu} from 'components/locations/LocationMenu';
import {NoSavedLocationsState} from 'components/locations/NoSavedLocationsState';
import {useIsOnline} from 'hooks/useDeviceState';
import {useLocationListRefresh} from 'hooks/useLocationListRefresh';
import {useLocations} from 'hooks/useLocations';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {countSavedLocations, isLocationLimitReached, moveLocation} from 'storage/locations';
import {CARD_GAP, SCREEN_MARGIN} from 'theme';
import {MAX_SAVED_LOCATIONS} from 'types/location';

interface LocationListProps {
  onOpenMenu: (locationId: string) => void;
}

function LocationList({onOpenMenu}: LocationListProps): ReactNode {
  const {services, storage} = useRuntime();
  const locations = useLocations();
  const isOnline = useIsOnline();
  const {queuedIds, ...manualRefresh} = useLocationListRefresh();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const playHaptic = (): void => services.system.playHaptic('selection');
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="locations-scroll-view"
      contentContainerStyle={{flexGrow: 1, gap: CARD_GAP, padding: SCREEN_MARGIN, paddingTop: 8}}
      refreshControl={<PullToRefresh {...manualRefresh} />}>
      {!isOnline && <Notice icon="cloud-offline-outline" message="Offline — showing the last known weather" />}
      <LocationLimitNotice />
      <Sortable.Grid
        data={locations}
        renderItem={({item}) => (
          // While the value is true, queries return their cached data and send no request on mount.
          <IsRestoringProvider value={queuedIds.includes(item.id)}>
            <LocationCard location={item} onOpenMenu={onOpenMenu} />
          </IsRestoringProvider>
        )}
        rowGap={CARD_GAP}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        onDragStart={playHaptic}
        onOrderChange={playHaptic}
        onDragEnd={({key, toIndex}) => moveLocation(storage.locations, key, toIndex)}
      />
      {countSavedLocations(locations) === 0 && <NoSavedLocationsState />}
    </Animated.ScrollView>
  );
}

export function LocationsScreen(): ReactNode {
  const locations = useLocations();
  const navigation = useRootNavigation();
  const [menuLocationId, setMenuLocationId] = useState<string>();
  const menuLocation = locations.find(({id}) => id === menuLocationId);
  return (
    <TabScreen
      title="Locations"
      subtitle={`${countSavedLocations(locations)} of ${MAX_SAVED_LOCATIONS} saved`}
      action={
        <AddButton
          label="Add location"
          disabled={isLocationLimitReached(locations)}
          onPress={() => navigation.navigate('AddLocation')}
        />
      }>
      <LocationList onOpenMenu={setMenuLocationId} />
      {menuLocation && <LocationMenu location={menuLocation} onClose={() => setMenuLocationId(undefined)} />}
    </TabScreen>
  );
}
