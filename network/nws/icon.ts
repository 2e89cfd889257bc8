import {z} from 'zod';

import {type ConditionCode, conditionCodeSchema} from 'types/condition';

const CONDITIONS_PATTERN = /\/(?:day|night)\/([^?]+)/;
const HAZARD_CODES: ConditionCode[] = ['tornado', 'hurricane', 'tropical_storm', 'blizzard'];
const HAZARD_RANK = 101;

/** Parses a path segment such as `tsra,60`. The rank is the chance in percent; a hazard outranks any chance. */
function parseSegment(segment: string): {code: ConditionCode; rank: number} | null {
  const [name, chancePct = 0] = segment.split(',');
  const code = conditionCodeSchema.safeParse(name).data;
  return code ? {code, rank: HAZARD_CODES.includes(code) ? HAZARD_RANK : Number(chancePct)} : null;
}

function parseIconUrl(url: string): ConditionCode | null {
  const segments = CONDITIONS_PATTERN.exec(url)?.[1]?.split('/') ?? [];
  const conditions = segments.map(parseSegment).filter(condition => condition !== null);
  return conditions.sort((first, second) => second.rank - first.rank)[0]?.code ?? null;
}

/**
 * Turns an icon URL such as `/icons/land/day/sct/tsra,60?size=medium` into the condition with the highest rank.
 * The field is deprecated, so a missing or unknown icon gives null.
 */
export const iconSchema = z.string().transform(parseIconUrl).catch(null);
