// Every tunable of the rules. docs/rules.md and docs/auto.md explain them.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const THRESHOLD = {
  minSec: 0.8,
  maxSec: 4,
  stepSec: 0.1,
  presetSec: { low: 3, medium: 2, high: 1.2 },
} as const;

export const AUTO = {
  maxOffsetSec: 0.5,
} as const;
