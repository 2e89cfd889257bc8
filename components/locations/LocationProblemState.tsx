import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {EmptyState} from 'components/content/EmptyState';
import {NOT_COVERED_MESSAGE} from 'components/locations/locationText';
import {SearchCityButton} from 'components/locations/SearchCityButton';
import type {LocationProblem} from 'hooks/useLocationProblem';
import {useGrantPositionAction, useRequestPosition} from 'hooks/usePosition';

interface LocationProblemStateProps {
  problem: LocationProblem;
}

/** The full-screen state of a tab that has no location to show. */
export function LocationProblemState({problem}: LocationProblemStateProps): ReactNode {
  const grantAction = useGrantPositionAction();
  const requestPosition = useRequestPosition();
  switch (problem) {
    case 'noLocation':
      return (
        <EmptyState
          illustration="sct"
          badge="location"
          title="Choose a location"
          message="Search for a city, or let Fairvane use your location to fetch the weather.">
          <SearchCityButton variant="filled" />
          <Button variant="outlined" {...grantAction} />
        </EmptyState>
      );
    case 'notCovered':
      return (
        <EmptyState
          illustration="ovc"
          badge="earth"
          title={NOT_COVERED_MESSAGE}
          message="The National Weather Service has no forecast for this place.">
          <SearchCityButton variant="filled" />
        </EmptyState>
      );
    case 'noPosition':
      return (
        <EmptyState
          illustration="fog"
          badge="navigate"
          title="Can’t find your position"
          message="Check that location services are on, or search for your city.">
          <Button label="Try again" onPress={() => void requestPosition()} />
          <SearchCityButton variant="outlined" />
        </EmptyState>
      );
  }
}
