import {findMaxBy, getMean, roundToStep} from 'dev/providers/math';
import type {ModelHour} from 'dev/providers/model/hourlyModel';

interface Condition {
  /** In title case, as in `shortForecast`. */
  text: string;
  /** One or two icon codes, each with its probability, such as `sct/tsra,40`. */
  iconPath: string;
}

interface SkyCategory {
  maxCoverPct: number;
  iconCode: string;
  dayText: string;
  nightText: string;
}

const OVERCAST: SkyCategory = {maxCoverPct: 100, iconCode: 'ovc', dayText: 'Cloudy', nightText: 'Cloudy'};
const SKY_CATEGORIES: SkyCategory[] = [
  {maxCoverPct: 5, iconCode: 'skc', dayText: 'Sunny', nightText: 'Clear'},
  {maxCoverPct: 25, iconCode: 'few', dayText: 'Sunny', nightText: 'Mostly Clear'},
  {maxCoverPct: 50, iconCode: 'sct', dayText: 'Mostly Sunny', nightText: 'Partly Cloudy'},
  {maxCoverPct: 69, iconCode: 'bkn', dayText: 'Partly Sunny', nightText: 'Mostly Cloudy'},
  {maxCoverPct: 87, iconCode: 'bkn', dayText: 'Mostly Cloudy', nightText: 'Mostly Cloudy'},
];
const HALF_PERIOD_HOURS = 6;

export function getSkyCategory(skyCoverPct: number): SkyCategory {
  return SKY_CATEGORIES.find(({maxCoverPct}) => skyCoverPct <= maxCoverPct) ?? OVERCAST;
}

export function getSkyCondition(hours: ModelHour[]): Condition {
  const {iconCode, dayText, nightText} = getSkyCategory(getMean(hours.map(hour => hour.skyCoverPct)));
  return {text: hours[0]?.isDaytime ? dayText : nightText, iconPath: iconCode};
}

function qualifyText(text: string, precipPct: number): string {
  if (precipPct < 25) {
    return `Slight Chance ${text}`;
  }
  if (precipPct < 55) {
    return `Chance ${text}`;
  }
  return precipPct < 75 ? `${text} Likely` : text;
}

/** Returns the hour with the most probable phenomenon, or the first hour when there is none. */
export function findPeakHour(hours: ModelHour[]): ModelHour {
  return findMaxBy(hours, ({phenomenon, precipPct}) => (phenomenon ? precipPct : -1));
}

/** Returns the most probable phenomenon of `hours`, else their sky cover. */
export function getCondition(hours: ModelHour[]): Condition {
  const {phenomenon, precipPct} = findPeakHour(hours);
  if (!phenomenon) {
    return getSkyCondition(hours);
  }
  const {forecastText, iconCode, precipitation} = phenomenon;
  return precipitation
    ? {text: qualifyText(forecastText, precipPct), iconPath: `${iconCode},${roundToStep(precipPct, 10)}`}
    : {text: forecastText, iconPath: iconCode};
}

/** Returns "A then B" when the two halves of a day or night period have different phenomena. */
export function getPeriodCondition(hours: ModelHour[]): Condition {
  const firstHalf = hours.slice(0, -HALF_PERIOD_HOURS);
  const secondHalf = hours.slice(-HALF_PERIOD_HOURS);
  if (firstHalf.length === 0 || findPeakHour(firstHalf).phenomenon === findPeakHour(secondHalf).phenomenon) {
    return getCondition(hours);
  }
  const first = getCondition(firstHalf);
  const second = getCondition(secondHalf);
  return {text: `${first.text} then ${second.text}`, iconPath: `${first.iconPath}/${second.iconPath}`};
}
