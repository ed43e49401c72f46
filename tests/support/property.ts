import * as fc from 'fast-check';

/** Seeded, so that a failure repeats. */
export const check = (property, numRuns = 100) =>
  fc.assert(property, { seed: 20270107, numRuns });

export const tenths = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((count) => count / 10);
