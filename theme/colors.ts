export const LIGHT_COLORS = {
  background: '#F6F8FC',
  surface: '#FFFFFF',
  border: '#E6EAF1',
  /** Tracks of bars and segmented controls, and skeletons. */
  track: '#E6EAF1',
  /** The selected segment of a segmented control. */
  thumb: '#FFFFFF',
  /** Switches that are off, tick marks and other graphics that recede. */
  inactive: '#C2CAD8',
  text: '#262626',
  textSecondary: '#595959',
  primary: '#096DD9',
  onPrimary: '#FFFFFF',
  primaryBackground: '#E6F2FF',
  onPrimaryBackground: '#0758B0',
  danger: '#B3221D',
  onDanger: '#FFFFFF',
  dangerBackground: '#FFF1F0',
  dangerBorder: '#FFCCC7',
  success: '#2B8210',
  /** Toasts and chart read-outs. */
  inverse: '#142D56',
  onInverse: '#FFFFFF',
  onSky: '#FFFFFF',
  scrim: 'rgba(11, 21, 38, 0.45)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0B1526',
  surface: '#16233B',
  border: '#273653',
  track: '#273653',
  thumb: '#44587F',
  inactive: '#4A5B7C',
  text: '#F2F5FA',
  textSecondary: '#AAB6C9',
  primary: '#69B1FF',
  onPrimary: '#0B1526',
  primaryBackground: '#173459',
  onPrimaryBackground: '#91CAFF',
  danger: '#FF9C94',
  onDanger: '#2A0B0A',
  dangerBackground: '#35191F',
  dangerBorder: '#63292C',
  success: '#73D13D',
  inverse: '#2B4168',
  onInverse: '#FFFFFF',
  onSky: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
};
