import type {GridForecast, HourlyPoint} from 'types/forecast';
import type {Units} from 'types/settings';
import type {TimeReference} from 'weather/timePhrases';

/** The input that the parts of the summary share. */
export interface SummaryContext {
  /** The unended hours up to the end of tomorrow. */
  hours: HourlyPoint[];
  /** The summary covers what starts before this time. */
  horizonMs: number;
  grid: GridForecast | null | undefined;
  units: Units;
  reference: TimeReference;
}
