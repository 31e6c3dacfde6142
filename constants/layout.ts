export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  button: 52,
  pill: 34,
  header: 60,
  iconTile: 36,
  appIcon: 44,
  rowPadding: 14,
} as const;

/** Extends a pill to the height of a touch target. */
export const PILL_HIT_SLOP = (SIZES.touchTarget - SIZES.pill) / 2;

export const DISABLED_OPACITY = 0.65;

export const MOTION_MS = { fast: 140, normal: 220 } as const;
