import {useClockValue} from 'hooks/useNow';
import {type SourceState, useSource} from 'hooks/useSource';
import type {SavedLocation} from 'types/location';
import type {Observation} from 'types/observation';
import {isObservationUsable} from 'weather/observation';

interface ObservationResult extends SourceState {
  /** With status `ready`, null means that no nearby station has a usable observation. */
  observation: Observation | null;
}

export function useObservation(location: SavedLocation): ObservationResult {
  const {snapshot, status, statusWithoutData, retry} = useSource(location, 'observation');
  const observation = snapshot?.data ?? null;
  const isOutdated = useClockValue(now => observation !== null && !isObservationUsable(observation, now));
  return isOutdated ? {observation: null, status: statusWithoutData, retry} : {observation, status, retry};
}
