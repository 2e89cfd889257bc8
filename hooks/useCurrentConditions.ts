import {useNow} from 'hooks/useNow';
import {useObservation} from 'hooks/useObservation';
import {useSource} from 'hooks/useSource';
import type {SavedLocation} from 'types/location';
import {HOUR_MS} from 'utils/time';
import {type CurrentConditions, getCurrentConditions} from 'weather/currentConditions';

interface CurrentConditionsResult {
  conditions: CurrentConditions | null;
  isLoading: boolean;
}

export function useCurrentConditions(location: SavedLocation): CurrentConditionsResult {
  const {observation, status} = useObservation(location);
  const hourly = useSource(location, 'hourly');
  const conditions = getCurrentConditions(observation, hourly.snapshot?.data, useNow(HOUR_MS));
  return {conditions, isLoading: !conditions && (status === 'loading' || hourly.statusWithoutData === 'loading')};
}
