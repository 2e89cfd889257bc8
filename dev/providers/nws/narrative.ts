import {getCyclicItem, getMean, getSum, roundToStep} from 'dev/providers/math';
import type {ModelHour} from 'dev/providers/model/hourlyModel';
import {findPeakHour, getCondition, getSkyCondition} from 'dev/providers/nws/conditions';
import type {Period} from 'dev/providers/nws/periods';
import type {UnitSystem} from 'dev/providers/nws/unitSystems';
import {capitalizeFirstLetter, joinParts} from 'utils/text';

/** A weaker gust appears in neither a narrative nor an observation. */
export const MIN_REPORTED_GUST_MPH = 20;

/** Separate from the app's list, so that an error in that list cannot cancel itself out. */
const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const DIRECTION_NAMES = ['North', 'Northeast', 'East', 'Southeast', 'South', 'Southwest', 'West', 'Northwest'];

function toSentenceCase(text: string): string {
  return capitalizeFirstLetter(text.toLowerCase());
}

function formatHour(localHour: number): string {
  if (localHour % 24 === 0) {
    return 'midnight';
  }
  if (localHour === 12) {
    return 'noon';
  }
  return localHour < 12 ? `${localHour}am` : `${localHour - 12}pm`;
}

export function formatWindDirection(hours: ModelHour[], names = COMPASS_POINTS): string {
  const directionDeg = getMean(hours.map(hour => hour.windDirectionDeg));
  return getCyclicItem(names, Math.round((directionDeg / 360) * names.length));
}

/** `10 mph` or `10 to 15 mph`. */
export function formatWindSpeed(hours: ModelHour[], {convertSpeed, speedUnit}: UnitSystem): string {
  const speeds = hours.map(hour => convertSpeed(hour.windMph));
  const minSpeed = Math.min(...speeds);
  const maxSpeed = Math.max(...speeds);
  return maxSpeed - minSpeed < 4 ? `${maxSpeed} ${speedUnit}` : `${minSpeed} to ${maxSpeed} ${speedUnit}`;
}

function describeTiming(hours: ModelHour[], affectedHours: ModelHour[]): string | null {
  const firstHour = getCyclicItem(affectedHours, 0);
  const lastHour = getCyclicItem(affectedHours, -1);
  const start = firstHour === hours[0] ? null : formatHour(firstHour.localHour);
  const end = lastHour === hours.at(-1) ? null : formatHour(lastHour.localHour + 1);
  if (start && end) {
    return `between ${start} and ${end}`;
  }
  return start ? `after ${start}` : end && `before ${end}`;
}

function describePhenomenon(hours: ModelHour[]): string | null {
  const {phenomenon} = findPeakHour(hours);
  if (!phenomenon) {
    return null;
  }
  const subject = getCondition(hours).text.replace(/^.*Chance/, 'A $& of');
  const affectedHours = hours.filter(hour => hour.phenomenon === phenomenon);
  return `${joinParts([toSentenceCase(subject), describeTiming(hours, affectedHours)], ' ')}.`;
}

function describeWind(hours: ModelHour[], units: UnitSystem): string {
  const speed = formatWindSpeed(hours, units);
  const wind = `${formatWindDirection(hours, DIRECTION_NAMES)} wind ${speed.includes(' to ') ? '' : 'around '}${speed}`;
  const gustMph = Math.max(...hours.map(hour => hour.gustMph));
  return gustMph < MIN_REPORTED_GUST_MPH
    ? `${wind}.`
    : `${wind}, with gusts as high as ${units.convertSpeed(gustMph)} ${units.speedUnit}.`;
}

function describeAmount(hours: ModelHour[], {convertLength, lengthUnit}: UnitSystem): string | undefined {
  const amount = [
    {noun: 'snow accumulation', totalIn: getSum(hours.map(hour => hour.snowIn)), decimalCount: 1},
    {noun: 'ice accumulation', totalIn: getSum(hours.map(hour => hour.iceIn)), decimalCount: 2},
    {noun: 'rainfall', totalIn: getSum(hours.map(hour => hour.liquidIn)), decimalCount: 2},
  ].find(({totalIn}) => totalIn > 0);
  return (
    amount &&
    `New ${amount.noun} near ${convertLength(amount.totalIn).toFixed(amount.decimalCount)} ${lengthUnit} possible.`
  );
}

/** Returns the `detailedForecast` of a period. */
export function createNarrative({hours, isDaytime, tempF, precipPct}: Period, units: UnitSystem): string {
  const sky = toSentenceCase(getSkyCondition(hours).text);
  const sentences = [
    describePhenomenon(hours),
    `${sky}, with a ${isDaytime ? 'high near' : 'low around'} ${units.convertTemp(tempF)}.`,
    describeWind(hours, units),
    findPeakHour(hours).phenomenon?.precipitation && `Chance of precipitation is ${roundToStep(precipPct, 10)}%.`,
    describeAmount(hours, units),
  ];
  return joinParts(sentences, ' ');
}
