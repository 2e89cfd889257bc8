import type {ReactNode} from 'react';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {EmptyState, ILLUSTRATION_SIZE} from 'components/content/EmptyState';
import {SearchCityButton} from 'components/locations/SearchCityButton';

export function NoSavedLocationsState(): ReactNode {
  return (
    <EmptyState
      illustration={<ConditionIcon condition="few" size={ILLUSTRATION_SIZE} />}
      badge="heart"
      title="Keep your places close"
      message="Save home, work or family to see their weather and alerts at a glance.">
      <SearchCityButton variant="outlined" />
    </EmptyState>
  );
}
