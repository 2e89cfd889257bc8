import {useSetting} from 'hooks/useSettings';
import {useSource} from 'hooks/useSource';
import type {ForecastPeriod} from 'types/forecast';
import type {SavedLocation} from 'types/location';
import {findMetricNarrative} from 'weather/narrative';

interface Narrative {
  text: string;
  /** True when °C is selected and `text` is in US units. */
  isAwaitingMetric: boolean;
}

/** Returns the official text of `period`, in the selected temperature unit when that text is available. */
export function useNarrative(location: SavedLocation, period: ForecastPeriod): Narrative {
  const isMetric = useSetting('tempUnit') === 'C';
  const forecast = useSource(location, 'forecast').snapshot;
  const metricForecast = useSource(location, 'metricForecast', {isEnabled: isMetric}).snapshot;
  const metricText =
    isMetric && forecast && metricForecast ? findMetricNarrative(period, forecast.fetchedAt, metricForecast) : null;
  return {text: metricText ?? period.detailedText, isAwaitingMetric: isMetric && metricText === null};
}
