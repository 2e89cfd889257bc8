import type {LocationProps} from 'components/locations/locationProps';
import type {ForecastDay} from 'weather/forecastDays';

/** The props of a card that shows one day of one location. */
export interface DayProps extends LocationProps {
  day: ForecastDay;
}
