import {useRootNavigation} from 'hooks/useRootNavigation';
import {useSetting, useUpdateSettings} from 'hooks/useSettings';

/** Returns a function that selects a location and opens Home. During the first run it also ends the first run. */
export function useShowLocation(): (locationId: string) => void {
  const navigation = useRootNavigation();
  const updateSettings = useUpdateSettings();
  const hasCompletedFirstRun = useSetting('hasCompletedFirstRun');
  return locationId => {
    updateSettings({selectedLocationId: locationId, hasCompletedFirstRun: true});
    if (hasCompletedFirstRun) {
      navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
    } else {
      navigation.reset({routes: [{name: 'Tabs'}]});
    }
  };
}
