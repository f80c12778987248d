/** A 4-point grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, section: 24, xl: 32 };

export const radii = { input: 12, image: 12, button: 14, card: 16, sheet: 24, full: 999 };

export const sizes = { touchTarget: 44, input: 48, button: 52 };

export const motion = { durationMs: 220, pressedScale: 0.96 };

export const DISABLED_OPACITY = 0.45;
