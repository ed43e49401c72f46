import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const face = (fontFamily: keyof typeof fonts) => (fontSize: number) =>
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
export const maxFontScale = { reading: 2, glance: 1.3 } as const;
