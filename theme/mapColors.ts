import {useTheme} from 'theme/useTheme';
import {ALERT_COLORS} from 'theme/weatherColors';

/** Google map styles accept only `#RRGGBB`. */
const LIGHT_MAP_COLORS = {
  land: '#EDF0F5',
  water: '#C9DAEE',
  road: '#FFFFFF',
  minorBorder: '#D5DBE5',
  majorBorder: '#94A1B8',
  label: '#4D5A70',
  warning: ALERT_COLORS.warning.background,
  emergency: ALERT_COLORS.emergency.background,
  /** Separates the outline of a warning from echoes of the same color. */
  casing: '#FFFFFF',
  marker: '#096DD9',
  markerBorder: '#FFFFFF',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  land: '#1B2638',
  water: '#0A1220',
  road: '#303E56',
  minorBorder: '#2B3950',
  majorBorder: '#5F7090',
  label: '#B9C4D6',
  warning: '#FF6B61',
  emergency: '#FF8AD8',
  casing: '#0B1526',
  marker: '#3D9BFF',
  markerBorder: '#FFFFFF',
};

export function useMapColors(): MapColors {
  return useTheme().isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
