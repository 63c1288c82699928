export const RADIUS = { sm: 10, md: 16, lg: 22, xl: 28, pill: 999 } as const;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Width of the centred column on tablets and desktop windows. */
export const MAX_CONTENT_WIDTH = 560;

export const FULL_MOTION = {
  isReduced: false,
  fastMs: 120,
  normalMs: 220,
  slowMs: 360,
  pressScale: 0.985,
};

export type Motion = typeof FULL_MOTION;

export const REDUCED_MOTION: Motion = {
  isReduced: true,
  fastMs: 0,
  normalMs: 0,
  slowMs: 0,
  pressScale: 1,
};
