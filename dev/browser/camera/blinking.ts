// A rested person blinks about 15 times a minute, for 0.3 to 0.4 s, and the
// lids come down twice as fast as they rise.
const PERIOD_MS = 4000;
const START_MS = { from: 0, to: 2500, stride: Math.SQRT2 };
const LENGTH_MS = { from: 280, to: 400, stride: Math.E };
const CLOSING_SHARE = 0.25;
const OPENING_SHARE = 0.5;

/** An irrational stride covers a range evenly, with no pattern to see. */
function scatter(index: number, { from, to, stride }: typeof START_MS): number {
  return from + (to - from) * ((index * stride) % 1);
}

/** How open a rested driver's lids are at time `t`, from 0 to 1. */
export function restedLids(t: number): number {
  const index = Math.floor(t / PERIOD_MS);
  const progress =
    ((t % PERIOD_MS) - scatter(index, START_MS)) / scatter(index, LENGTH_MS);
  const shut = Math.min(
    progress / CLOSING_SHARE,
    (1 - progress) / OPENING_SHARE,
    1,
  );
  return 1 - Math.max(shut, 0);
}
