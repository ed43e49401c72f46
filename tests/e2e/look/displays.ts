import { maxFontScale, typeRamp } from '~/theme/typography';

const display = (name, width, height, fontScale = 1) => ({
  name,
  size: { width, height },
  fontScale,
});

export const PHONE = display('a phone', 390, 844);

export const UPRIGHT = [
  display('a small phone with the largest text', 320, 568, 2),
  display('a tablet', 820, 1180),
  display('a small phone', 320, 568),
  PHONE,
];

export const EITHER_WAY = [
  display('a small phone on its side with the largest text', 568, 320, 2),
  display('a phone on its side', 844, 390),
  ...UPRIGHT,
];

/** A browser has no system text size, so this style sheet scales text as a phone would. */
export function scaledText(fontScale, inCar) {
  return Object.entries(typeRamp)
    .map(([variant, { fontFamily, fontSize, lineHeight }]) => {
      const scale = Math.min(fontScale, maxFontScale(variant, inCar));
      return `[style*="${fontFamily}"][style*="font-size: ${fontSize}px"] {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight ? lineHeight / fontSize : 'normal'} !important;
      }`;
    })
    .join('\n');
}
