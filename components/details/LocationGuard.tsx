import type {ReactNode} from 'react';

import {DetailScrollView} from 'components/content/Screen';
import {LocationProblemState} from 'components/locations/LocationProblemState';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useSelectableLocation} from 'hooks/useLocations';
import type {SavedLocation} from 'types/location';

interface LocationGuardProps {
  locationId: string;
  children: (location: SavedLocation) => ReactNode;
}

/** Renders `children` while the location can show weather. It can lose its permission or coverage at any time. */
export function LocationGuard({locationId, children}: LocationGuardProps): ReactNode {
  const location = useSelectableLocation(locationId);
  const problem = useLocationProblem(location);
  if (problem) {
    return (
      <DetailScrollView>
        <LocationProblemState problem={problem} />
      </DetailScrollView>
    );
  }
  return location && children(location);
}
