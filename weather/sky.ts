import type {ConditionCode, SkyKind} from 'types/condition';

const SKY_KINDS: Record<ConditionCode, SkyKind> = {
  skc: 'clear',
  few: 'clear',
  sct: 'clear',
  wind_skc: 'clear',
  wind_few: 'clear',
  wind_sct: 'clear',
  hot: 'clear',
  cold: 'clear',
  bkn: 'overcast',
  ovc: 'overcast',
  wind_bkn: 'overcast',
  wind_ovc: 'overcast',
  rain: 'rain',
  rain_showers: 'rain',
  rain_showers_hi: 'rain',
  rain_sleet: 'rain',
  rain_fzra: 'rain',
  fzra: 'rain',
  tsra: 'storm',
  tsra_sct: 'storm',
  tsra_hi: 'storm',
  tornado: 'storm',
  hurricane: 'storm',
  tropical_storm: 'storm',
  snow: 'snow',
  rain_snow: 'snow',
  snow_sleet: 'snow',
  snow_fzra: 'snow',
  sleet: 'snow',
  blizzard: 'snow',
  fog: 'fog',
  haze: 'fog',
  smoke: 'smoke',
  dust: 'smoke',
};

/** An unknown condition takes the default gradient, `clear`. */
export function getSkyKind(condition: ConditionCode | null): SkyKind {
  return condition ? SKY_KINDS[condition] : 'clear';
}
