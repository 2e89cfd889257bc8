import type {ConditionCode} from 'types/condition';
import type {ForecastPeriod} from 'types/forecast';
import {
  getPrecipitationKind,
  LIKELY_PCT,
  parsePrecipitationKind,
  type PrecipitationKind,
  SLIGHT_CHANCE_PCT,
} from 'weather/precipitation';

/** The weather of a day and its night, reduced to one row. */
export interface DayOutlook {
  /** The larger probability of the two periods. */
  precipPct: number | null;
  /** The precipitation that `precipPct` refers to. */
  precipKind: PrecipitationKind | null;
  text: string;
  condition: ConditionCode | null;
}

/** NWS joins the two halves of a period with this separator. */
const CLAUSE_SEPARATOR = ' then ';

/** In ascending order of probability. Precipitation without a qualifier ranks above all of them. */
const QUALIFIER_PATTERNS = [/slight chance|isolated|patchy/i, /chance|scattered/i, /likely|numerous/i];

function getProbabilityRank(clause: string): number {
  if (parsePrecipitationKind(clause) === null) {
    return -1;
  }
  const index = QUALIFIER_PATTERNS.findIndex(pattern => pattern.test(clause));
  return index === -1 ? QUALIFIER_PATTERNS.length : index;
}

function getMostProbableClause(shortText: string): string {
  return shortText
    .split(CLAUSE_SEPARATOR)
    .reduce((best, clause) => (getProbabilityRank(clause) > getProbabilityRank(best) ? clause : best));
}

/** Keeps one clause of each text. The day keeps precipitation that the night does not name, else its first clause. */
function joinTexts(dayText: string, nightText: string): string {
  const dayClauses = dayText.split(CLAUSE_SEPARATOR);
  const nightClause = getMostProbableClause(nightText);
  if (dayClauses.at(-1) === nightClause || dayClauses.at(-1) === `${nightClause} Likely`) {
    return dayText;
  }
  const omittableKinds = [null, parsePrecipitationKind(nightClause)];
  const dayClause =
    dayClauses.find(clause => !omittableKinds.includes(parsePrecipitationKind(clause))) ?? dayClauses[0];
  return [dayClause, nightClause.replace('Showers And Thunderstorms', 'Thunderstorms')].join(', then ');
}

function getPeriodOutlook(period: ForecastPeriod): DayOutlook {
  const {precipPct, shortText, condition} = period;
  return {precipPct, precipKind: getPrecipitationKind(period), text: shortText, condition};
}

/** `firstPeriod` is a day or a night. `nightPeriod` is the night that follows a day. */
export function getDayOutlook(firstPeriod: ForecastPeriod, nightPeriod?: ForecastPeriod): DayOutlook {
  const day = getPeriodOutlook(firstPeriod);
  const night = nightPeriod ? getPeriodOutlook(nightPeriod) : day;
  if (night.precipPct === null || (day.precipPct !== null && day.precipPct >= night.precipPct)) {
    return day;
  }
  if (night.precipKind === null || night.precipPct < SLIGHT_CHANCE_PCT) {
    return {...day, precipPct: night.precipPct};
  }
  const isNightDominant = day.precipKind === null && night.precipPct >= LIKELY_PCT;
  return {
    ...night,
    text: joinTexts(day.text, night.text),
    condition: isNightDominant ? night.condition : day.condition,
  };
}
