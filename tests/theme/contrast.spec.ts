import { palettes } from '~/theme/colors';

const TEXT = 4.5;
const GRAPHIC = 3;
const TONES = ['neutral', 'good', 'warning', 'error', 'auto'];

/** A see-through colour is laid over white, the worst that a camera can put behind it. */
function luminance(hex) {
  const [red, green, blue, alpha = 1] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255);
  const [r, g, b] = [red, green, blue]
    .map((value) => value * alpha + 1 - alpha)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const below = (least, palette, list) =>
  list.filter(
    ([ink, ground]) => contrast(palette[ink], palette[ground]) < least,
  );

test("the measure gives WCAG's known values", () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test('keeps text readable on each ground that it is drawn on', () => {
    expect(
      below(TEXT, palette, [
        ...pairs(
          ['text', 'detail', 'tint', ...TONES],
          ['screen', 'card', 'muted'],
        ),
        ...TONES.flatMap((tone) => pairs([tone, 'text'], [`${tone}Fill`])),
        ...pairs(['onPrimary'], ['primary', 'banner']),
        ...pairs(['onAlarm'], ['alarm', 'alarmFlash', 'alarmButton']),
        ['text', 'selected'],
        ['detail', 'line'],
      ]),
    ).toEqual([]);
  });

  test('keeps chart marks, switches and field outlines visible', () => {
    expect(
      below(
        GRAPHIC,
        palette,
        pairs(['goodMark', 'errorMark', 'outline'], ['card', 'screen']),
      ),
    ).toEqual([]);
  });
});

test("Drive's panels stay readable over a white picture", () => {
  expect(
    below(TEXT, palettes.dark, [
      ...pairs(['text', 'detail', 'tint'], ['glass']),
      ['text', 'holdFill'],
    ]),
  ).toEqual([]);
});
