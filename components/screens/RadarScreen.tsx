import type {ReactNode} from 'react';

import {LocationProblemState} from 'components/locations/LocationProblemState';
import {LocatingState, NoMapState, NoRegionState, RadarStateFrame} from 'components/radar/RadarEmptyStates';
import {RadarView} from 'components/radar/RadarView';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useSelectedLocation} from 'hooks/useLocations';
import {useNativeViews} from 'hooks/useNativeViews';
import {usePositionStatus} from 'hooks/usePosition';
import {findRadarRegion} from 'weather/radar/regions';

export function RadarScreen(): ReactNode {
  const location = useSelectedLocation();
  const problem = useLocationProblem(location);
  const isLocating = usePositionStatus() === 'locating';
  const hasMap = useNativeViews().MapView !== null;

  function renderEmptyState(): ReactNode {
    if (!hasMap) {
      return <NoMapState />;
    }
    if (problem) {
      return <LocationProblemState problem={problem} />;
    }
    if (location?.coordinates) {
      return <NoRegionState />;
    }
    // Other tabs fall back to the last known area, but a map needs the position.
    return isLocating ? <LocatingState /> : <LocationProblemState problem="noPosition" />;
  }

  if (hasMap && !problem && location?.coordinates && findRadarRegion(location.coordinates)) {
    return <RadarView location={location} coordinates={location.coordinates} />;
  }
  return <RadarStateFrame location={location}>{renderEmptyState()}</RadarStateFrame>;
}
