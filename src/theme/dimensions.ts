export const SCREEN_MARGIN = 16;
export const TAB_PILL_HEIGHT = 60;
export const TAB_PILL_MARGIN = 14;
export const NEAR_ME_BUTTON_HEIGHT = 56;
/** Between floating controls that are stacked. */
export const FLOATING_GAP = 12;

/** Android draws it from version 9, so a floating surface also has a border. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(12, 21, 20, 0.16)' };

/** The font scale limit for text in controls of a fixed size, and for text that is large already. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
