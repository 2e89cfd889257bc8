export const PRECIPITATION_COLOR = '#4D9FF5';
export const WIND_COLOR = '#13A8A8';

/** From Low to Extreme. */
export const UV_COLORS = ['#5BBF4A', '#FACD3C', '#FA8C28', '#DE3C37', '#9254DE'] as const;

/** The EPA hues in shades that show on both surfaces. Its yellow fades on white, and its maroon on dark. */
export const AQI_BAR_COLORS = [...UV_COLORS, '#A82A4D'] as const;
