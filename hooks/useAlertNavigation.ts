import {useSelectLocation} from 'hooks/useLocations';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {Alert} from 'types/alert';
import type {SavedLocation} from 'types/location';

/** Returns a function that opens the Alerts tab for `location`, or for the selected location without one. */
export function useShowAlertList(location: SavedLocation | undefined): () => void {
  const navigation = useRootNavigation();
  const selectLocation = useSelectLocation();
  return () => {
    if (location) {
      selectLocation(location.id);
    }
    navigation.navigate('Tabs', {screen: 'Alerts'}, {pop: true});
  };
}

export function useShowAlertDetail(location: SavedLocation): (alert: Alert) => void {
  const navigation = useRootNavigation();
  return alert => navigation.navigate('AlertDetail', {locationId: location.id, alertId: alert.id});
}
