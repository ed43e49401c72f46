import { almond, ellipse, roundedBox, within, type Paint } from './painter';

export type Expression = {
  /** From 0 (shut) to 1 (open), linear in the lid gap. */
  lidOpen: number;
  /** The open lid gap against a typical one; about 0.3 is narrow eyes. */
  lidHeight: number;
  /** From 0 to 1: a wide grin with raised cheeks and lower lids. */
  laugh: number;
  /** From 0 to 1: a dropped jaw. */
  yawn: number;
  glasses: 'clear' | 'dark' | null;
};

const SKIN = 186;
const HAIR = 34;
const EYE_X = 35;
const EYE_Y = -8;
const EYE_HALF_WIDTH = 18;

function drawEye(
  paint: Paint,
  side: number,
  { lidOpen, lidHeight, laugh }: Expression,
): void {
  const x = side * EYE_X;
  const gap = 14 * lidHeight * lidOpen;
  const lower = 4.5 - 6 * laugh;
  const upper = lower - gap;
  paint(ellipse(x, EYE_Y - 3, 24, 14), 140, { opacity: 0.45, soft: 12 });
  paint(almond(x + side * 2, EYE_Y - 21, 25, -11, -4), HAIR + 14);
  paint(almond(x, EYE_Y - 3, 20, upper - 3, upper - 1.8), 120, {
    opacity: 0.7 * lidOpen,
  });
  if (gap > 0) {
    const opening = almond(x, EYE_Y, EYE_HALF_WIDTH, upper, lower);
    paint(opening, 232);
    paint(within(ellipse(x, EYE_Y - 2.5, 8, 8), opening), 72);
    paint(within(ellipse(x, EYE_Y - 2.5, 3.8, 3.8), opening), 14);
    paint(within(ellipse(x - 2.6, EYE_Y - 5, 1.5, 1.5), opening), 245);
  }
  paint(almond(x, EYE_Y, EYE_HALF_WIDTH + 1.5, upper - 2.6, upper + 0.3), 28);
}

function drawNose(paint: Paint): void {
  paint(ellipse(9, 16, 5, 22), 140, { opacity: 0.45, soft: 9 });
  paint(ellipse(0, 37, 18, 7), 128, { opacity: 0.65, soft: 6 });
  paint(ellipse(-1, 28, 9, 9), 208, { opacity: 0.8, soft: 8 });
  for (const side of [-1, 1])
    paint(ellipse(side * 9, 37, 4.2, 2.3), 78, { soft: 2 });
}

function drawMouth(paint: Paint, { laugh, yawn }: Expression): void {
  const halfWidth = 28 + 15 * laugh - 4 * yawn;
  const y = 65 - 10 * laugh + 15 * yawn;
  const top = 1.5 + 2 * laugh - 19 * yawn;
  const bottom = 3 + 22 * laugh + 20 * yawn;
  const opening = almond(0, y, halfWidth, top, bottom);
  paint(ellipse(0, y + bottom + 14, 16, 4), 140, { opacity: 0.4, soft: 7 });
  paint(almond(0, y, halfWidth + 1.5, top - 7, bottom + 9), 132);
  paint(opening, 44);
  paint(within(roundedBox(0, y + top, halfWidth - 6, 10, 4), opening), 236, {
    opacity: laugh,
  });
}

function drawGlasses(paint: Paint, { glasses }: Expression): void {
  for (const side of [-1, 1]) {
    const lens = roundedBox(side * 38, EYE_Y + 1, 30, 21, 14);
    if (glasses === 'dark') paint(lens, 24);
    else paint(lens, 225, { opacity: 0.12 });
    paint(
      {
        ...lens,
        distance: (x, y) => Math.abs(lens.distance(x, y) + 1.6) - 1.6,
      },
      30,
    );
    paint(roundedBox(side * 74, EYE_Y - 6, 8, 1.8, 1), 30);
  }
  paint(roundedBox(0, EYE_Y - 5, 10, 1.8, 1), 30);
}

/** A head about 160 units wide and 230 tall, with its origin on the nose's bridge. */
export function drawHead(paint: Paint, expression: Expression): void {
  const jaw = 12 * expression.yawn;
  const crown = ellipse(0, -40, 90, 92);
  paint(crown, HAIR);
  for (const side of [-1, 1]) {
    paint(ellipse(side * 81, 8, 11, 22), SKIN - 24 - side * 10);
    paint(ellipse(side * 83, 8, 4, 12), 118, { soft: 4 });
  }
  paint(
    ellipse(0, 2 + jaw, 80, 112 + jaw),
    (x) => SKIN - x * 0.13 - (x * x) / 300,
  );
  paint(within(ellipse(-26, -104, 84, 44), crown), HAIR);
  paint(within(ellipse(72, -84, 36, 50), crown), HAIR);
  paint(almond(-14, -100, 48, -20, -13), HAIR + 26, { soft: 5 });
  drawNose(paint);
  drawMouth(paint, expression);
  for (const side of [-1, 1]) drawEye(paint, side, expression);
  if (expression.glasses) drawGlasses(paint, expression);
}
