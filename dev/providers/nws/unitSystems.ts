import {HttpError} from 'dev/providers/http';
import {KM_PER_MILE, MM_PER_INCH, toCelsius} from 'dev/providers/model/units';

export interface UnitSystem {
  name: 'us' | 'si';
  temperatureUnit: 'F' | 'C';
  speedUnit: string;
  lengthUnit: string;
  convertTemp: (tempF: number) => number;
  convertSpeed: (speedMph: number) => number;
  convertLength: (lengthIn: number) => number;
}

export const US_UNITS: UnitSystem = {
  name: 'us',
  temperatureUnit: 'F',
  speedUnit: 'mph',
  lengthUnit: 'inches',
  convertTemp: tempF => tempF,
  convertSpeed: speedMph => speedMph,
  convertLength: lengthIn => lengthIn,
};

const SI_UNITS: UnitSystem = {
  name: 'si',
  temperatureUnit: 'C',
  speedUnit: 'km/h',
  lengthUnit: 'cm',
  convertTemp: tempF => Math.round(toCelsius(tempF)),
  convertSpeed: speedMph => Math.round(speedMph * KM_PER_MILE),
  convertLength: lengthIn => (lengthIn * MM_PER_INCH) / 10,
};

export function parseUnitSystem(query: URLSearchParams): UnitSystem {
  const name = query.get('units') ?? 'us';
  const units = [US_UNITS, SI_UNITS].find(system => system.name === name);
  if (!units) {
    throw new HttpError(400, `Parameter "units" must be "us" or "si", got "${name}"`);
  }
  return units;
}
