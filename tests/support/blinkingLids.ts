// Not a multiple of any frame time, so that blinks fall at every phase.
const EVERY_MS = 1537;

/**
 * The lid gap over time, for blinks of known lengths at 80% of the open gap.
 * Lids close twice as fast as they open.
 */
export const blinkingLids = (lengthsMs) => (t) => {
  const closingMs =
    lengthsMs[Math.floor(t / EVERY_MS) % lengthsMs.length] / 0.8 / 3;
  const sinceShutMs = (t % EVERY_MS) - (EVERY_MS - 2 * closingMs);
  return Math.min(
    1,
    sinceShutMs < 0 ? -sinceShutMs / closingMs : sinceShutMs / (2 * closingMs),
  );
};
