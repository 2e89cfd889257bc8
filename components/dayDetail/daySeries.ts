import {getValueTicks} from 'components/charts/axes';
import type {ChartPoint, ChartSeries} from 'components/charts/chartSeries';
import {getTemperatureColor} from 'theme';
import {PRECIPITATION_COLOR, WIND_COLOR} from 'theme/chartColors';
import type {GridForecast, HourlyPoint} from 'types/forecast';
import type {Units} from 'types/settings';
import {joinParts} from 'utils/text';
import {toEpochMs} from 'utils/time';
import {getFeelsLikeF} from 'weather/feelsLike';
import {formatPercent, formatTemperature, formatWind, formatWindSpeed, joinMeasurement} from 'weather/format';
import {getGustMph} from 'weather/hourly';
import {convertCToF, convertTemperature, convertWindSpeed} from 'weather/units';

/** Each value is also its display text. */
export const QUANTITIES = ['Temperature', 'Feels like', 'Wind'] as const;
export type Quantity = (typeof QUANTITIES)[number];

const MIN_TEMPERATURE_STEPS = {F: 5, C: 2};
/** The wind axis covers at least this range, so a light breeze does not fill the chart. */
const MIN_WIND_RANGE = [0, 15];

function createTemperatureSeries(quantity: Quantity, hours: HourlyPoint[], tempUnit: Units['tempUnit']): ChartSeries {
  const points = hours.map(hour => {
    const tempF = quantity === 'Feels like' ? getFeelsLikeF(hour) : hour.tempF;
    const value = convertTemperature(tempF, tempUnit);
    return {time: toEpochMs(hour.startTime), value, text: formatTemperature(tempF, tempUnit)};
  });
  // The margin keeps the line off the edges of the plot area.
  const valuesWithMargin = points.flatMap(({value}) => [value - 0.5, value + 0.5]);
  return {
    name: quantity,
    shape: 'line',
    points,
    ticks: getValueTicks(valuesWithMargin, MIN_TEMPERATURE_STEPS[tempUnit]),
    tickSuffix: '°',
    getColor: value => getTemperatureColor(tempUnit === 'F' ? value : convertCToF(value)),
  };
}

function createWindPoint(hour: HourlyPoint, gustMph: number | null, windUnit: Units['windUnit']): ChartPoint {
  return {
    time: toEpochMs(hour.startTime),
    value: hour.windMph === null ? null : convertWindSpeed(hour.windMph, windUnit),
    secondaryValue: gustMph === null ? null : convertWindSpeed(gustMph, windUnit),
    text: joinParts([
      joinMeasurement(formatWind(hour, windUnit)),
      gustMph !== null && `gusts ${formatWindSpeed(gustMph, windUnit).value}`,
    ]),
  };
}

function createWindSeries(
  hours: HourlyPoint[],
  grid: GridForecast | undefined,
  windUnit: Units['windUnit'],
): ChartSeries {
  const points = hours.map(hour => createWindPoint(hour, getGustMph(grid, hour), windUnit));
  const speeds = points.flatMap(({value, secondaryValue}) => [value ?? 0, secondaryValue ?? 0]);
  return {
    name: 'Wind',
    shape: 'line',
    points,
    ticks: getValueTicks([...MIN_WIND_RANGE, ...speeds], 5),
    tickSuffix: '',
    getColor: () => WIND_COLOR,
  };
}

export function createQuantitySeries(
  quantity: Quantity,
  hours: HourlyPoint[],
  grid: GridForecast | undefined,
  {tempUnit, windUnit}: Units,
): ChartSeries {
  return quantity === 'Wind'
    ? createWindSeries(hours, grid, windUnit)
    : createTemperatureSeries(quantity, hours, tempUnit);
}

export function createPrecipitationSeries(hours: HourlyPoint[]): ChartSeries {
  return {
    name: 'Chance of precipitation',
    shape: 'bars',
    points: hours.map(({startTime, precipPct}) => ({
      time: toEpochMs(startTime),
      value: precipPct,
      text: formatPercent(precipPct),
    })),
    ticks: [0, 50, 100],
    tickSuffix: '%',
    getColor: () => PRECIPITATION_COLOR,
  };
}
