import {getValueTicks} from 'components/charts/axes';
import type {ChartSeries} from 'components/charts/chartSeries';
import {AQI_COLORS} from 'theme';
import {AQI_BAR_COLORS, UV_COLORS} from 'theme/chartColors';
import type {AirQuality} from 'types/airQuality';
import {joinParts} from 'utils/text';
import {toEpochMs} from 'utils/time';
import {type ExposureCategory, getAqiCategory, getUvCategory} from 'weather/airQuality';

/** How to display an index whose ranges are named categories. */
export interface ExposureIndex {
  name: string;
  valueKey: 'usAqi' | 'uvIndex';
  getCategory: (value: number) => ExposureCategory;
  /** Each list has one color per category. */
  scaleColors: readonly string[];
  barColors: readonly string[];
  minTickStep: number;
}

export const US_AQI: ExposureIndex = {
  name: 'US AQI',
  valueKey: 'usAqi',
  getCategory: getAqiCategory,
  scaleColors: AQI_COLORS,
  barColors: AQI_BAR_COLORS,
  minTickStep: 50,
};

export const UV_INDEX: ExposureIndex = {
  name: 'UV index',
  valueKey: 'uvIndex',
  getCategory: getUvCategory,
  scaleColors: UV_COLORS,
  barColors: UV_COLORS,
  minTickStep: 5,
};

/** Returns null when none of `hours` has a value of `exposureIndex`. */
export function createExposureSeries(exposureIndex: ExposureIndex, hours: AirQuality['hourly']): ChartSeries | null {
  const {name, valueKey, getCategory, barColors, minTickStep} = exposureIndex;
  const points = hours.flatMap(hour => {
    const value = hour[valueKey];
    if (value === null) {
      return [];
    }
    return {time: toEpochMs(hour.time), value, text: joinParts([String(Math.round(value)), getCategory(value).label])};
  });
  if (points.length === 0) {
    return null;
  }
  return {
    name,
    shape: 'bars',
    points,
    ticks: getValueTicks([0, 2 * minTickStep, ...points.map(point => point.value)], minTickStep),
    tickSuffix: '',
    getColor: value => barColors[getCategory(value).index],
  };
}
