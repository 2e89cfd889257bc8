import type {Daylight, SkyKind} from 'types/condition';

/** White text lies between `top` and `middle`. Only cards cover `horizon`. */
export type SkyGradient = readonly [top: string, middle: string, horizon: string];

export const SKY_GRADIENTS: Record<SkyKind, Record<Daylight, SkyGradient>> = {
  clear: {
    day: ['#0A58B8', '#1670D0', '#8CC4F2'],
    twilight: ['#22307A', '#8A4F8F', '#F7A26B'],
    night: ['#0C1A38', '#27396B', '#4B5E92'],
  },
  overcast: {
    day: ['#46597A', '#5D7294', '#AAB9CF'],
    twilight: ['#333B63', '#6B5C85', '#C9A09A'],
    night: ['#121B30', '#2A3654', '#495778'],
  },
  rain: {
    day: ['#2C4A6B', '#466A8E', '#8FAEC8'],
    twilight: ['#252F56', '#4F5581', '#9A8BA8'],
    night: ['#0B1A2E', '#1E3654', '#3B5778'],
  },
  storm: {
    day: ['#2B3550', '#4A5674', '#7F8AA6'],
    twilight: ['#231F42', '#4D4268', '#8E6F86'],
    night: ['#0F1226', '#262A4A', '#454A70'],
  },
  snow: {
    day: ['#3F5F8F', '#56759F', '#C9DBEF'],
    twilight: ['#2E3B72', '#65639A', '#D3B5CC'],
    night: ['#0C1A38', '#2B3D6E', '#5B6EA0'],
  },
  fog: {
    day: ['#52626F', '#657480', '#C5CED6'],
    twilight: ['#3D4460', '#6F6880', '#C7B2B0'],
    night: ['#161E2B', '#323E4F', '#5A6778'],
  },
  smoke: {
    day: ['#7A4B2E', '#9C6238', '#E8B782'],
    twilight: ['#4A2B3A', '#94503C', '#E8975A'],
    night: ['#1D1620', '#3F2E33', '#6B4F4A'],
  },
};

export const SUN_COLORS = ['#FFD65C', '#FA9F16'] as const;
export const HOT_SUN_COLORS = ['#FFA940', '#F0483E'] as const;
