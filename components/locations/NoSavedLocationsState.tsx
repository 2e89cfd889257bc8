import type {ReactNode} from 'react';

import {EmptyState} from 'components/content/EmptyState';
import {SearchCityButton} from 'components/locations/SearchCityButton';

export function NoSavedLocationsState(): ReactNode {
  return (
    <EmptyState
      illustration="few"
      badge="heart"
      title="Keep your places close"
      message="Save home, work or family to see their weather and alerts at a glance.">
      <SearchCityButton variant="outlined" />
    </EmptyState>
  );
}
