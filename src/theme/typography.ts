import type { TextStyle } from 'react-native';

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

/**
 * How far text follows the system size. Headlines are large already, and Drive
 * cannot scroll, so both grow less.
 */
export function maxFontScale(variant: TextVariant, inCar = false): number {
  return inCar || typeRamp[variant].fontSize >= typeRamp.title.fontSize
    ? 1.3
    : 2;
}
