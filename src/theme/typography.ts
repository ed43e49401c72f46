import type { TextStyle } from 'react-native';

import { clamp } from '~/domain/numbers';

import type { Typeface } from './fonts';

const face = (fontFamily: Typeface) => (fontSize: number) =>
  ({
    fontFamily,
    fontSize,
    // Inter is drawn for text sizes, and wants tighter spacing above them.
    letterSpacing: fontSize > 20 ? fontSize * -0.025 : 0,
  }) satisfies TextStyle;

const regular = face('Inter_400Regular');
const semibold = face('Inter_600SemiBold');
const bold = face('Inter_700Bold');

export const typeRamp = {
  shout: bold(52),
  largeTitle: bold(34),
  figure: bold(25),
  title: bold(22),
  section: semibold(17),
  body: regular(16),
  bodyStrong: semibold(16),
  detail: { ...regular(15), lineHeight: 21 },
  detailStrong: semibold(15),
  caption: { ...regular(13), lineHeight: 18 },
  captionStrong: semibold(13),
};

export type TextVariant = keyof typeof typeRamp;

const LEAST_GROWTH = 1.3;
const MOST_GROWTH = 2;
/** Above this size, a long word no longer fits across a small phone. */
const FULL_GROWN_SIZE = 36;

/**
 * How far text follows the system size. Headlines are large already, and Drive
 * cannot scroll, so both grow less. The alert's words fill the screen as it is.
 */
export function maxFontScale(variant: TextVariant, inCar = false): number {
  if (variant === 'shout') return 1;
  if (inCar) return LEAST_GROWTH;
  return clamp(
    FULL_GROWN_SIZE / typeRamp[variant].fontSize,
    LEAST_GROWTH,
    MOST_GROWTH,
  );
}
