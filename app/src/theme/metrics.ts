export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CONTROL_RADIUS = 8;
export const CARD_RADIUS = 12;
export const TOUCH_TARGET = 48;
export const FADE_DURATION_MS = 200;
