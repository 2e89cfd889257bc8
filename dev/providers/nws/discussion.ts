import {getAlertTimes} from 'dev/providers/alerts/alertTimes';
import {getSquaredDistanceDeg} from 'dev/providers/geography/geometry';
import {getOffice, type Office} from 'dev/providers/geography/offices';
import {NWS} from 'dev/providers/hosts';
import {createJsonResponse, type FakeRequest, type FakeResponse} from 'dev/providers/http';
import {formatLocalTime, formatUtcTimestamp} from 'dev/providers/localTime';
import {floorToStep, roundToStep} from 'dev/providers/math';
import {getModelHours, type ModelHour} from 'dev/providers/model/hourlyModel';
import {findPeakHour, getPeriodCondition} from 'dev/providers/nws/conditions';
import {createNarrative} from 'dev/providers/nws/narrative';
import {getPeriods, type Period} from 'dev/providers/nws/periods';
import {US_UNITS} from 'dev/providers/nws/unitSystems';
import {formatProductText} from 'dev/providers/nws/wireFormat';
import {getAlertIssuances, getWeatherModel, type Simulation} from 'dev/providers/simulation';
import {HOUR_MS, MINUTE_MS} from 'utils/time';

type Section = [title: string, ...paragraphs: string[]];

const ISSUANCE_INTERVAL_MS = 6 * HOUR_MS;
const AGE_AT_START_MS = 80 * MINUTE_MS;
const SHORT_TERM_PERIOD_COUNT = 3;
const TABLE_PERIOD_COUNT = 4;

function getIssuanceTime({startTime}: Simulation, now: number): number {
  const firstIssuanceTime = floorToStep(startTime - AGE_AT_START_MS, 5 * MINUTE_MS);
  return firstIssuanceTime + floorToStep(now - firstIssuanceTime, ISSUANCE_INTERVAL_MS);
}

function formatTempRange(periods: Period[], isDaytime: boolean): string {
  const tempsF = periods.filter(period => period.isDaytime === isDaytime).map(period => period.tempF);
  return `from ${Math.min(...tempsF)} to ${Math.max(...tempsF)}`;
}

function summarizePeriod({name, hours}: Period): string {
  return `${name}: ${getPeriodCondition(hours).text.toLowerCase().replaceAll('chance', 'chance of')}.`;
}

function createKeyMessages(periods: Period[]): string[] {
  const notablePeriods = periods.filter(({hours}) => findPeakHour(hours).phenomenon).slice(0, 2);
  return [
    ...notablePeriods.map(summarizePeriod),
    `Highs this week range ${formatTempRange(periods, true)}, and lows ${formatTempRange(periods, false)}.`,
  ].map(message => `- ${message}`);
}

function describeLongTerm(periods: Period[]): string {
  const outlook = periods.filter(period => period.isDaytime).map(summarizePeriod);
  return `The ensembles agree on the overall pattern but differ on timing, so the forecast stays close to their mean, with highs ${formatTempRange(periods, true)}. ${outlook.join(' ')}`;
}

function describeAviation(hours: ModelHour[], {city}: Office): string {
  const {phenomenon} = findPeakHour(hours);
  return phenomenon
    ? `Expect MVFR or lower at ${city.stationId} at times in ${phenomenon.forecastText.toLowerCase()}, with visibility near ${phenomenon.visibilityMi}SM. Amendments are likely as the timing becomes clearer.`
    : `VFR at ${city.stationId} for the next 24 hours, with no restriction to visibility.`;
}

/** The first row is the forecast itself, and each further row is one degree cooler. */
function createTemperatureTable(periods: Period[], {city, counties}: Office): string {
  const otherTowns = counties
    .filter(({code}) => code !== city.countyCode)
    .sort((first, second) => getSquaredDistanceDeg(first, city) - getSquaredDistanceDeg(second, city))
    .map(({town}) => town);
  const formatCells = (values: number[]): string => values.map(value => String(value).padStart(4)).join('');
  const chances = formatCells(periods.map(({precipPct}) => roundToStep(precipPct, 10)));
  return [city.name, ...otherTowns.slice(0, 3)]
    .map((town, index) => `${town.padEnd(20)}${formatCells(periods.map(({tempF}) => tempF - index))} /${chances}`)
    .join('\n');
}

function listHeadlines(simulation: Simulation, office: Office, issuanceTime: number): string[] {
  const headlines = getAlertIssuances(simulation, office)
    .filter(({template}) => template.vtec !== null && !template.polygon)
    .map(issuance => ({event: issuance.template.event, end: getAlertTimes(issuance).end}))
    .filter(({end}) => end > issuanceTime)
    .map(({event, end}) => `${event} until ${formatLocalTime(end, office.city.timeZone, 'h a zzz EEEE')}.`);
  return headlines.length > 0 ? headlines : ['None.'];
}

function createSections(simulation: Simulation, office: Office, issuanceTime: number): Section[] {
  const model = getWeatherModel(simulation, office);
  const periods = getPeriods(model, issuanceTime);
  const shortTerm = periods.slice(0, SHORT_TERM_PERIOD_COUNT);
  return [
    ['KEY MESSAGES', ...createKeyMessages(periods)],
    ['SYNOPSIS', model.profile.synopsis],
    [
      `SHORT TERM /Through ${shortTerm.at(-1)?.name ?? ''}/`,
      ...shortTerm.map(period => `${period.name}: ${createNarrative(period, US_UNITS)}`),
    ],
    ['LONG TERM', describeLongTerm(periods.slice(SHORT_TERM_PERIOD_COUNT))],
    ['AVIATION', describeAviation(getModelHours(model, issuanceTime, 24), office)],
    ['PRELIMINARY POINT TEMPS/POPS', createTemperatureTable(periods.slice(0, TABLE_PERIOD_COUNT), office)],
    [`${office.id} WATCHES/WARNINGS/ADVISORIES`, ...listHeadlines(simulation, office, issuanceTime)],
  ];
}

export function serveDiscussion({pathParams: [officeId], now}: FakeRequest, simulation: Simulation): FakeResponse {
  const office = getOffice(officeId);
  const {name, state, timeZone} = office.city;
  const issuanceTime = getIssuanceTime(simulation, now);
  const productText = formatProductText([
    `\n000\nFXUS64 ${office.wmoId} ${formatLocalTime(issuanceTime, 'UTC', 'ddHHmm')}\nAFD${office.id}`,
    `Area Forecast Discussion\nNational Weather Service ${name} ${state}\n${formatLocalTime(issuanceTime, timeZone, 'hmm a zzz EEE MMM d yyyy')}`,
    ...createSections(simulation, office, issuanceTime).map(
      ([title, ...paragraphs]) => `.${title}...\n${paragraphs.join('\n\n')}\n\n&&`,
    ),
    '$$\n',
  ]);
  const id = `afd-${office.id.toLowerCase()}-${issuanceTime.toString(16)}`;
  const product = {
    '@id': `${NWS.origin}/products/${id}`,
    id,
    wmoCollectiveId: 'FXUS64',
    issuingOffice: office.wmoId,
    issuanceTime: formatUtcTimestamp(issuanceTime),
    productCode: 'AFD',
    productName: 'Area Forecast Discussion',
    productText,
  };
  return createJsonResponse(product, 'application/ld+json');
}
