import type {ConditionCode} from 'types/condition';

export type Particle = 'raindrop' | 'snowflake' | 'pellet' | 'ice' | 'bolt';
export type LineSymbol = 'wind' | 'fog' | 'smoke' | 'dust' | 'tornado' | 'hurricane' | 'cold';

/** What the icon and the sky of a condition show. */
export interface ConditionDrawing {
  /** The sun by day and the moon by night. */
  sun?: 'normal' | 'hot';
  cloud?: 'small' | 'single' | 'double' | 'dark';
  particles?: readonly [Particle, Particle, Particle];
  symbol?: LineSymbol;
}

const RAIN = ['raindrop', 'raindrop', 'raindrop'] as const;
const SNOW = ['snowflake', 'snowflake', 'snowflake'] as const;
const THUNDER = ['raindrop', 'bolt', 'raindrop'] as const;

const CONDITION_DRAWINGS: Record<ConditionCode, ConditionDrawing> = {
  skc: {sun: 'normal'},
  few: {sun: 'normal'},
  sct: {sun: 'normal', cloud: 'small'},
  bkn: {sun: 'normal', cloud: 'single'},
  ovc: {cloud: 'double'},
  wind_skc: {sun: 'normal', symbol: 'wind'},
  wind_few: {sun: 'normal', symbol: 'wind'},
  wind_sct: {sun: 'normal', cloud: 'small', symbol: 'wind'},
  wind_bkn: {sun: 'normal', cloud: 'single', symbol: 'wind'},
  wind_ovc: {cloud: 'double', symbol: 'wind'},
  rain: {cloud: 'double', particles: RAIN},
  rain_showers: {cloud: 'single', particles: RAIN},
  rain_showers_hi: {sun: 'normal', cloud: 'single', particles: RAIN},
  tsra: {cloud: 'dark', particles: THUNDER},
  tsra_sct: {cloud: 'dark', particles: THUNDER},
  tsra_hi: {sun: 'normal', cloud: 'dark', particles: THUNDER},
  snow: {cloud: 'single', particles: SNOW},
  rain_snow: {cloud: 'single', particles: ['raindrop', 'snowflake', 'raindrop']},
  rain_sleet: {cloud: 'single', particles: ['raindrop', 'pellet', 'raindrop']},
  snow_sleet: {cloud: 'single', particles: ['snowflake', 'pellet', 'snowflake']},
  sleet: {cloud: 'single', particles: ['pellet', 'pellet', 'pellet']},
  fzra: {cloud: 'single', particles: ['ice', 'raindrop', 'ice']},
  rain_fzra: {cloud: 'single', particles: ['raindrop', 'ice', 'raindrop']},
  snow_fzra: {cloud: 'single', particles: ['snowflake', 'ice', 'snowflake']},
  blizzard: {cloud: 'dark', particles: SNOW},
  tornado: {symbol: 'tornado'},
  hurricane: {symbol: 'hurricane'},
  tropical_storm: {symbol: 'hurricane'},
  dust: {sun: 'hot', symbol: 'dust'},
  smoke: {sun: 'hot', symbol: 'smoke'},
  haze: {sun: 'normal', symbol: 'fog'},
  fog: {cloud: 'single', symbol: 'fog'},
  hot: {sun: 'hot'},
  cold: {symbol: 'cold'},
};

/** An unknown condition is drawn as a plain cloud. */
export function getConditionDrawing(condition: ConditionCode | null): ConditionDrawing {
  return condition ? CONDITION_DRAWINGS[condition] : {cloud: 'single'};
}
