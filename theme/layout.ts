export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 16;
export const BUTTON_RADIUS = 12;
export const MIN_TOUCH_SIZE = 44;
/** Without the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 56;
/** A narrower screen has the compact layouts. */
export const MIN_REGULAR_SCREEN_WIDTH = 355;

/** For elements that float above other content. */
export const FLOATING_SHADOW = '0 4px 16px rgba(11, 21, 38, 0.16)';
/** For the selected segment of a control. */
export const THUMB_SHADOW = '0 1px 3px rgba(11, 21, 38, 0.18)';
