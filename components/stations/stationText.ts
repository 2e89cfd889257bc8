import type {Observation} from 'types/observation';
import type {Units} from 'types/settings';
import {convertObservation} from 'weather/currentConditions';
import {formatTemperature} from 'weather/format';

export function formatObservedTemperature(observation: Observation, tempUnit: Units['tempUnit']): string {
  return formatTemperature(convertObservation(observation).tempF, tempUnit);
}
