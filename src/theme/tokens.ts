export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24 } as const;

export const radii = {
  small: 9,
  control: 14,
  card: 16,
  hero: 28,
  round: 999,
} as const;

export const sizes = {
  hairline: 1,
  target: 44,
  control: 52,
  driveTarget: 64,
  content: 600,
} as const;

export const iconSizes = { inline: 15, row: 18, button: 22, hero: 34 } as const;

export const motion = {
  quickMs: 160,
  doubleTapMs: 300,
  /** Longer than a brush of the hand on a rough road. */
  holdMs: 1200,
  /** One flash a second, where WCAG allows three. */
  flashMs: 1000,
  pressedOpacity: 0.6,
} as const;

export const LIFT_SHADOW = '0 1px 3px #00000038';
