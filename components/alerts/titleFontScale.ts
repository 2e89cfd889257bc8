// The largest font scales at which "Thunderstorm" fits on one line of a 320-point screen.

/** For body text between an icon and a chevron. */
export const ROW_TITLE_MAX_FONT_SCALE = 1.7;
export const HEADER_TITLE_MAX_FONT_SCALE = 1.4;
