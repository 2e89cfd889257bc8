import {describeArea} from 'components/locations/locationText';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useIsOnline} from 'hooks/useDeviceState';
import {useForecastDays} from 'hooks/useForecastDays';
import {useClockValue} from 'hooks/useNow';
import {useSetting} from 'hooks/useSettings';
import {useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {SavedLocation} from 'types/location';
import {joinParts} from 'utils/text';
import {formatAge, formatClockTime} from 'utils/timeFormat';
import {formatTemperature} from 'weather/format';

/** Returns `Updated 25 min ago` while the stored weather cannot be refreshed, and null otherwise. */
function useAgeText(location: SavedLocation): string | null {
  const isOnline = useIsOnline();
  const isForecast = useCurrentConditions(location).conditions?.isForecast;
  const {snapshot, hasFailed} = useSource(location, isForecast ? 'hourly' : 'observation');
  const canRefresh = isOnline && !hasFailed && location.coordinates !== null;
  return useClockValue(now => (snapshot && !canRefresh ? `Updated ${formatAge(snapshot.fetchedAt, now)}` : null));
}

/** Returns `1:41 PM · Sunny`. The time is omitted until the location's time zone is known. */
function useSummaryText(location: SavedLocation): string {
  const timeFormat = useTimeFormat(location);
  const localTime = useClockValue(now => location.area && formatClockTime(now, timeFormat));
  const {conditions, isLoading} = useCurrentConditions(location);
  if (!conditions) {
    return joinParts([localTime, isLoading ? 'Loading…' : 'No current reading']);
  }
  return joinParts([localTime, joinParts([conditions.isForecast && 'Forecast', conditions.text], ': ')]);
}

interface LocationCardText {
  /** The lines below the name. Those that do not apply are null or undefined. */
  detailLines: (string | null | undefined)[];
  /** `H 74° L 53°`, or `L 53°` once the day period has ended. Empty without a forecast. */
  rangeText: string;
  spokenRangeText: string;
}

export function useLocationCardText(location: SavedLocation): LocationCardText {
  const tempUnit = useSetting('tempUnit');
  const [today] = useForecastDays(location).days;
  const high = typeof today?.highF === 'number' ? formatTemperature(today.highF, tempUnit) : null;
  const low = typeof today?.lowF === 'number' ? formatTemperature(today.lowF, tempUnit) : null;
  return {
    detailLines: [describeArea(location), useSummaryText(location), useAgeText(location)],
    rangeText: joinParts([high && `H ${high}`, low && `L ${low}`], '  '),
    spokenRangeText: joinParts([high && `High ${high}`, low && `Low ${low}`]),
  };
}
