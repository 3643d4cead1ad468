/** In points. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export type Gap = keyof typeof space;

export const corners = { small: 8, card: 12, sheet: 22, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const ICON_STROKE = 1.75;

/** From this width a side rail replaces the tab bar. */
export const RAIL_FROM_WIDTH = 600;

/** Wider screens centre a column of this width. */
export const COLUMN_WIDTH = 760;
