import {z} from 'zod';

/** The 34 condition codes in NWS icon URLs. The suffix `_hi` means less cloud, not higher intensity. */
export const conditionCodeSchema = z.enum([
  'skc',
  'few',
  'sct',
  'bkn',
  'ovc',
  'wind_skc',
  'wind_few',
  'wind_sct',
  'wind_bkn',
  'wind_ovc',
  'rain',
  'rain_showers',
  'rain_showers_hi',
  'tsra',
  'tsra_sct',
  'tsra_hi',
  'snow',
  'rain_snow',
  'rain_sleet',
  'snow_sleet',
  'sleet',
  'fzra',
  'rain_fzra',
  'snow_fzra',
  'blizzard',
  'tornado',
  'hurricane',
  'tropical_storm',
  'dust',
  'smoke',
  'haze',
  'fog',
  'hot',
  'cold',
]);
export type ConditionCode = z.infer<typeof conditionCodeSchema>;

/** The group of conditions that share one sky gradient. */
export type SkyKind = 'clear' | 'overcast' | 'rain' | 'storm' | 'snow' | 'fog' | 'smoke';

export type Daylight = 'day' | 'twilight' | 'night';
