import type {Observation} from 'types/observation';
import type {Units} from 'types/settings';
import {formatTemperature} from 'weather/format';
import {convertCToF} from 'weather/units';

export function formatObservedTemperature({tempC}: Observation, tempUnit: Units['tempUnit']): string {
  return formatTemperature(tempC === null ? null : convertCToF(tempC), tempUnit);
}
