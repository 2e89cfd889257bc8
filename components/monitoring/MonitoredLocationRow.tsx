import type {ReactNode} from 'react';

import {ControlRow} from 'components/content/ListRow';
import {Toggle} from 'components/content/Toggle';
import {getLocationIcon} from 'components/locations/locationIcon';
import type {LocationProps} from 'components/locations/locationProps';
import {describeArea, NOT_COVERED_MESSAGE} from 'components/locations/locationText';
import {useMonitoring} from 'hooks/useMonitoring';
import {useHasPositionPermission} from 'hooks/usePosition';
import {isOutsideCoverage} from 'weather/savedLocation';

export function MonitoredLocationRow({location}: LocationProps): ReactNode {
  const {isMonitored, setMonitored} = useMonitoring(location);
  const hasPositionPermission = useHasPositionPermission();

  function getSubtitle(): string | undefined {
    if (location.isCurrent && !hasPositionPermission) {
      return 'Needs location access';
    }
    if (isOutsideCoverage(location)) {
      return NOT_COVERED_MESSAGE;
    }
    return isMonitored && !location.area ? 'County not found yet' : describeArea(location);
  }

  return (
    <ControlRow keepsInline icon={getLocationIcon(location)} title={location.name} subtitle={getSubtitle()}>
      <Toggle label={`Monitor alerts for ${location.name}`} value={isMonitored} onChange={setMonitored} />
    </ControlRow>
  );
}
