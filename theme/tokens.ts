export const RADIUS = { sm: 10, md: 16, lg: 22, xl: 28, pill: 999 } as const;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Width of the centred column on tablets and desktop windows. */
export const MAX_CONTENT_WIDTH = 560;

export const FULL_MOTION = {
  isReduced: false,
  sheetMs: 220,
  pressScale: 0.985,
  /** The state from which a thrown die settles. */
  tumble: { durationMs: 360, degrees: -300, scale: 0.6, opacity: 1 },
};

export type Motion = typeof FULL_MOTION;

/** Nothing moves. A thrown die fades in, so that a repeated value still shows as a roll. */
export const REDUCED_MOTION: Motion = {
  isReduced: true,
  sheetMs: 0,
  pressScale: 1,
  tumble: { durationMs: 220, degrees: 0, scale: 1, opacity: 0.2 },
};
