import type {ReactNode} from 'react';

import {LocationPager} from 'components/home/LocationPager';
import {ProblemPage} from 'components/home/ProblemPage';
import {useSelectableLocations, useSelectedLocation, useSelectLocation} from 'hooks/useLocations';

export function HomeScreen(): ReactNode {
  const locations = useSelectableLocations();
  const selectedLocation = useSelectedLocation();
  const selectLocation = useSelectLocation();
  if (!selectedLocation) {
    return <ProblemPage problem="noLocation" />;
  }
  return (
    <LocationPager
      locations={locations}
      selectedIndex={locations.indexOf(selectedLocation)}
      onSelect={selectLocation}
    />
  );
}
