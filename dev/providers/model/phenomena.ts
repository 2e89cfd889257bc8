export interface Phenomenon {
  forecastText: string;
  observationText: string;
  iconCode: string;
  /** Null for an obstruction to vision, which has no probability. */
  precipitation: 'rain' | 'snow' | 'ice' | null;
  visibilityMi: number;
  /** The drop in temperature at a probability of 100%. */
  coolingF?: number;
  /** A dry phenomenon raises neither the sky cover nor the dew point. */
  isDry?: boolean;
}

export const THUNDERSTORMS: Phenomenon = {
  forecastText: 'Showers And Thunderstorms',
  observationText: 'Thunderstorms and Rain',
  iconCode: 'tsra',
  precipitation: 'rain',
  visibilityMi: 2,
  coolingF: 11,
};

export const SHOWERS: Phenomenon = {
  forecastText: 'Rain Showers',
  observationText: 'Light Rain',
  iconCode: 'rain_showers',
  precipitation: 'rain',
  visibilityMi: 7,
};

export const RAIN: Phenomenon = {
  forecastText: 'Rain',
  observationText: 'Rain',
  iconCode: 'rain',
  precipitation: 'rain',
  visibilityMi: 4,
};

export const SNOW: Phenomenon = {
  forecastText: 'Snow',
  observationText: 'Light Snow',
  iconCode: 'snow',
  precipitation: 'snow',
  visibilityMi: 1,
};

export const FREEZING_RAIN: Phenomenon = {
  forecastText: 'Freezing Rain',
  observationText: 'Light Freezing Rain',
  iconCode: 'fzra',
  precipitation: 'ice',
  visibilityMi: 3,
};

export const FOG: Phenomenon = {
  forecastText: 'Widespread Fog',
  observationText: 'Fog',
  iconCode: 'fog',
  precipitation: null,
  visibilityMi: 0.25,
};

export const SMOKE: Phenomenon = {
  forecastText: 'Areas Of Smoke',
  observationText: 'Smoke',
  iconCode: 'smoke',
  precipitation: null,
  visibilityMi: 3,
  isDry: true,
};
