import type {AlertCategory} from 'types/alert';

export interface ColorPair {
  background: string;
  foreground: string;
}

export const ALERT_COLORS: Record<AlertCategory | 'emergency', ColorPair> = {
  emergency: {background: '#B5126F', foreground: '#FFFFFF'},
  warning: {background: '#C9302B', foreground: '#FFFFFF'},
  watch: {background: '#FFB020', foreground: '#262626'},
  advisory: {background: '#FFE58F', foreground: '#262626'},
  outlook: {background: '#C9D6E8', foreground: '#142D56'},
  other: {background: '#C9D6E8', foreground: '#142D56'},
};

/** The call to action below the header of an emergency. */
export const EMERGENCY_MESSAGE_COLORS: ColorPair = {background: '#6E0F4B', foreground: '#FFFFFF'};

/** The pale categories have a darker shade here, because a thin bar in their own color is invisible on its track. */
export const ALERT_TIMELINE_COLORS: Record<keyof typeof ALERT_COLORS, string> = {
  emergency: ALERT_COLORS.emergency.background,
  warning: ALERT_COLORS.warning.background,
  watch: ALERT_COLORS.watch.background,
  advisory: '#A67C00',
  outlook: '#6B82A6',
  other: '#6B82A6',
};

/** The EPA colors, from Good to Hazardous. */
export const AQI_COLORS = ['#00E400', '#FFFF00', '#FF7E00', '#FF0000', '#8F3F97', '#7E0023'] as const;

/** From Dry to Miserable. */
export const COMFORT_COLORS = ['#B5DDFF', '#87E8DE', '#95DE64', '#FFE58F', '#FFC069', '#FF9C6E', '#FF7875'] as const;

export const TEMPERATURE_STOPS = [
  {tempF: 0, color: '#8570E6'},
  {tempF: 25, color: '#408CF5'},
  {tempF: 42, color: '#40C4DC'},
  {tempF: 56, color: '#73CD78'},
  {tempF: 68, color: '#FACD3C'},
  {tempF: 82, color: '#FA8C28'},
  {tempF: 98, color: '#DE3C37'},
] as const;
