import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import type {Phenomenon} from 'dev/providers/model/phenomena';

/** The values of one local date. `lowF` belongs to the following night; the values after it apply at noon. */
export type DayRow = [
  highF: number,
  lowF: number,
  dewpointF: number,
  skyCoverPct: number,
  windMph: number,
  windDirectionDeg: number,
  pm25: number,
];

export interface WeatherEvent {
  phenomenon: Phenomenon;
  /** An index into `days`: the hours count from that date's midnight. Without it, they count from the start hour. */
  dayIndex?: number;
  hours: [start: number, end: number];
  peakChancePct: number;
  /** The liquid equivalent of the whole event. */
  amountIn?: number;
}

/** One week of weather, which begins on the local date of the start time and then repeats. */
export interface WeatherProfile {
  days: DayRow[];
  events: WeatherEvent[];
  /** Exact values for the start hour, whatever its time of day. The adjacent hours blend into them. */
  initialValues?: {tempF: number; windMph: number};
  /** Issued once, at the start time, and served in this order. */
  alerts: AlertTemplate[];
  pressureInHg: number;
  /** The opening paragraph of the forecast discussion. */
  synopsis: string;
}
