// A rested person blinks about 15 times a minute, for 0.3 to 0.4 s, and the
// lids come down twice as fast as they rise.
const PERIOD_MS = 4000;
const LATEST_START_MS = 2500;
const SHORTEST_MS = 280;
const LONGEST_MS = 400;
const CLOSING_SHARE = 0.25;
const OPENING_SHARE = 0.5;

/** Multiples of an irrational number spread evenly from 0 to 1, with no pattern to see. */
const scatter = (index: number, irrational: number) => (index * irrational) % 1;

/** How open a rested driver's lids are at time `t`, from 0 to 1. */
export function restedLids(t: number): number {
  const index = Math.floor(t / PERIOD_MS);
  const startMs = LATEST_START_MS * scatter(index, Math.SQRT2);
  const lengthMs =
    SHORTEST_MS + (LONGEST_MS - SHORTEST_MS) * scatter(index, Math.E);
  const progress = ((t % PERIOD_MS) - startMs) / lengthMs;
  const shut = Math.min(
    progress / CLOSING_SHARE,
    (1 - progress) / OPENING_SHARE,
    1,
  );
  return 1 - Math.max(shut, 0);
}
