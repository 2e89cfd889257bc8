import {useForecastDays} from 'hooks/useForecastDays';
import {useHourlyForecast} from 'hooks/useHourlyForecast';
import {useObservation} from 'hooks/useObservation';
import type {SavedLocation} from 'types/location';

export type MissingForecastReason = 'offline' | 'noForecast';

/** Returns the one reason that leaves the daily, hourly and current cards all empty, or null. */
export function useMissingForecastReason(location: SavedLocation): {
  reason: MissingForecastReason | null;
  retry: () => void;
} {
  const {status, retry} = useForecastDays(location);
  const {hours} = useHourlyForecast(location);
  const {observation} = useObservation(location);
  const hasData = hours.length > 0 || observation !== null;
  return {reason: !hasData && (status === 'offline' || status === 'noForecast') ? status : null, retry};
}
