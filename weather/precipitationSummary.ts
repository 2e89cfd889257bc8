import {joinParts} from 'utils/text';
import {HOUR_MS} from 'utils/time';
import {describeAmount} from 'weather/format';
import {CHANCE_PCT, LIKELY_PCT, SLIGHT_CHANCE_PCT} from 'weather/precipitation';
import {getMainAmount} from 'weather/precipitationAmounts';
import {findEvents, type PrecipitationEvent} from 'weather/precipitationEvents';
import type {SummaryContext} from 'weather/summaryContext';
import {describeEnd, describeWindow, isThroughTomorrow} from 'weather/timePhrases';
import {getDurationMs, type TimeWindow} from 'weather/timeWindow';

/** From this mean probability upward, a likely event is stated without a qualifier. */
const DEFINITE_PCT = 80;
/** A shorter chance before or after a likely event is not mentioned. */
const MIN_SECONDARY_DURATION_MS = 3 * HOUR_MS;
/** About 1 in of rain, 0.5 in of snow, or any ice. */
const MIN_MENTIONED_DEPTH_MM = {rain: 25, snow: 12, ice: 0};

/** `rain`, `rain and thunderstorms` or `snow, sleet and freezing rain`. */
function describeKinds({kinds}: PrecipitationEvent): string {
  const components = [...new Set(kinds.flatMap(kind => kind.split(' and ')))];
  if (components.length === 0) {
    return 'precipitation';
  }
  return joinParts([components.slice(0, -1).join(', '), components.at(-1)], ' and ');
}

/** Returns null for a definite event. */
function getQualifier({minPct, meanPct}: PrecipitationEvent): string | null {
  if (minPct >= LIKELY_PCT) {
    return meanPct >= DEFINITE_PCT ? null : 'likely';
  }
  return minPct >= CHANCE_PCT ? 'a chance' : 'a slight chance';
}

/** `snow`, `snow likely` or `a chance of snow`. */
function describeSubject(event: PrecipitationEvent): string {
  const kinds = describeKinds(event);
  const qualifier = getQualifier(event);
  return qualifier === 'likely' ? `${kinds} likely` : joinParts([qualifier, kinds], ' of ');
}

/** Omits the words that `previous` has already supplied: `again`, `likely` or `a chance`. */
function describeNextSubject(event: PrecipitationEvent, previous: PrecipitationEvent): string {
  if (describeKinds(event) !== describeKinds(previous)) {
    return describeSubject(event);
  }
  const qualifier = getQualifier(event);
  return qualifier === getQualifier(previous) ? 'again' : (qualifier ?? describeSubject(event));
}

/** The start is omitted when `event` is under way at `impliedStartMs`. */
function describeTiming(event: PrecipitationEvent, impliedStartMs: number, {reference}: SummaryContext): string {
  const {window, isEndKnown} = event;
  return window.startMs <= impliedStartMs
    ? describeEnd(window, isEndKnown, reference)
    : describeWindow(window, isEndKnown, reference);
}

function describeEventAmount(event: PrecipitationEvent, {grid, units, reference}: SummaryContext): string | null {
  const isEndStated = event.isEndKnown || isThroughTomorrow(event.window, reference);
  const amount = isEndStated && event.minPct >= LIKELY_PCT ? getMainAmount(grid, event.window) : null;
  if (!amount || amount.depthMm < MIN_MENTIONED_DEPTH_MM[amount.kind]) {
    return null;
  }
  return `about ${describeAmount(amount, units.tempUnit, event.kinds.length === 1 ? event.kinds[0] : null)}`;
}

function describeEvent(event: PrecipitationEvent, context: SummaryContext, previous?: PrecipitationEvent): string {
  const subject = previous ? describeNextSubject(event, previous) : describeSubject(event);
  const timing = describeTiming(event, previous?.window.endMs ?? context.reference.now, context);
  return joinParts([`${subject} ${timing}`, describeEventAmount(event, context)], ', ');
}

function describeEventPair(first: PrecipitationEvent, second: PrecipitationEvent, context: SummaryContext): string {
  return `${describeEvent(first, context)}, then ${describeEvent(second, context, first)}`;
}

function describeIntermittentEvents(events: PrecipitationEvent[], context: SummaryContext): string {
  const mergedEvent = events.reduce((earlier, later) => ({
    ...later,
    window: {startMs: earlier.window.startMs, endMs: later.window.endMs},
    meanPct: Math.min(earlier.meanPct, later.meanPct),
    kinds: [...earlier.kinds, ...later.kinds],
  }));
  return `${describeSubject(mergedEvent)} on and off ${describeTiming(mergedEvent, context.reference.now, context)}`;
}

function findUpcomingEvents(
  {hours, horizonMs}: SummaryContext,
  minPct: number,
  {startMs = -Infinity, endMs = Infinity}: Partial<TimeWindow> = {},
): PrecipitationEvent[] {
  return findEvents(hours, minPct, {startMs, endMs}).filter(event => event.window.startMs < horizonMs);
}

/** Returns the events of the highest probability level that has any. */
function findMainEvents(context: SummaryContext): PrecipitationEvent[] {
  const eventsByLevel = [LIKELY_PCT, CHANCE_PCT, SLIGHT_CHANCE_PCT].map(minPct => findUpcomingEvents(context, minPct));
  return eventsByLevel.find(events => events.length > 0) ?? [];
}

/** Adds a long chance before or after `main`, so that those hours are not taken to be dry. */
function describeSingleEvent(main: PrecipitationEvent, context: SummaryContext): string {
  const earlierEvents = findUpcomingEvents(context, CHANCE_PCT, {endMs: main.window.startMs});
  const laterEvents = findUpcomingEvents(context, CHANCE_PCT, {startMs: main.window.endMs});
  const secondary = [...earlierEvents, ...laterEvents].find(
    event => getDurationMs(event.window) >= MIN_SECONDARY_DURATION_MS,
  );
  if (!secondary) {
    return describeEvent(main, context);
  }
  return secondary.window.startMs < main.window.startMs
    ? describeEventPair(secondary, main, context)
    : describeEventPair(main, secondary, context);
}

/** Says when precipitation starts and stops, in lower case and without a period. Null below a slight chance. */
export function describePrecipitation(context: SummaryContext): string | null {
  const events = findMainEvents(context);
  const [first, second] = events;
  if (!first) {
    return null;
  }
  if (!second) {
    return describeSingleEvent(first, context);
  }
  return events.length === 2 ? describeEventPair(first, second, context) : describeIntermittentEvents(events, context);
}
