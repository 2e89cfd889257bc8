import {useTheme} from 'theme/useTheme';
import {ALERT_COLORS} from 'theme/weatherColors';

/** Google map styles accept only `#RRGGBB`. */
const LIGHT_MAP_COLORS = {
  land: '#EDF0F5',
  water: '#C9DAEE',
  road: '#FFFFFF',
  minorBorder: '#CDD4E0',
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
  land: '#2B364A',
  water: '#0E182A',
  road: '#47556F',
  minorBorder: '#414F68',
  majorBorder: '#7888A6',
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
