import {useNow} from 'hooks/useNow';
import {type SourceState, useSource} from 'hooks/useSource';
import type {AirQuality} from 'types/airQuality';
import type {SavedLocation} from 'types/location';
import {HOUR_MS} from 'utils/time';
import {type AirQualityReading, getAirQualityHours, getAirQualityReading} from 'weather/airQuality';

interface AirQualityResult extends SourceState {
  /** Present when the status is `ready`. */
  reading: AirQualityReading | null;
  hours: AirQuality['hourly'];
}

export function useAirQuality(location: SavedLocation): AirQualityResult {
  const {snapshot, statusWithoutData, retry} = useSource(location, 'airQuality');
  const now = useNow(HOUR_MS);
  const reading = snapshot && getAirQualityReading(snapshot.data, now);
  return reading
    ? {reading, hours: getAirQualityHours(snapshot.data, now), status: 'ready', retry}
    : {reading: null, hours: [], status: statusWithoutData, retry};
}
