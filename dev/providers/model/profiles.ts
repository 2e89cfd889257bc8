import {type Office, OFFICES} from 'dev/providers/geography/offices';
import {getCyclicItem} from 'dev/providers/math';
import {fair, fog, overcast, rain} from 'dev/providers/model/calmProfiles';
import {
  extremeCold,
  heatAndSmoke,
  severeStorms,
  tornadoEmergency,
  winterStorm,
} from 'dev/providers/model/hazardProfiles';
import type {WeatherProfile} from 'dev/providers/model/weatherProfile';

const PROFILES = {fair, severeStorms, tornadoEmergency, winterStorm, heatAndSmoke, extremeCold, rain, fog, overcast};

export type WeatherProfileName = keyof typeof PROFILES | 'mixed';
export const WEATHER_PROFILE_NAMES = [...Object.keys(PROFILES), 'mixed'] as WeatherProfileName[];

const MIXED_PROFILES_BY_OFFICE: Record<string, WeatherProfile> = {
  AFC: overcast,
  AFG: winterStorm,
  BOU: fair,
  GUM: fair,
  HFO: fair,
  MFL: fair,
  MTR: fog,
  PSR: heatAndSmoke,
  SEW: rain,
  SJU: fair,
  TSA: severeStorms,
};
const OTHER_MIXED_PROFILES = [overcast, fair, rain, fair];

export function getProfile(profileName: WeatherProfileName, office: Office): WeatherProfile {
  if (profileName !== 'mixed') {
    return PROFILES[profileName];
  }
  return MIXED_PROFILES_BY_OFFICE[office.id] ?? getCyclicItem(OTHER_MIXED_PROFILES, OFFICES.indexOf(office));
}
