export const spaceScale = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radiusScale = { input: 8, banner: 12, panel: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_SCALE = 0.97;
