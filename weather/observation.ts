import type {Observation} from 'types/observation';
import {HOUR_MS, toEpochMs} from 'utils/time';

const MAX_OBSERVATION_AGE_MS = 2 * HOUR_MS;

/** Whether `observation` can be presented as the current conditions. */
export function isObservationUsable(observation: Observation, now: number): boolean {
  return observation.tempC !== null && now - toEpochMs(observation.observedAt) <= MAX_OBSERVATION_AGE_MS;
}
