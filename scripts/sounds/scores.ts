import type { Sound } from '~/services/types';

import type { Score } from './synth';

// A pulsed 520 Hz square wave wakes sleepers best (Bruck and Thomas). Phone
// speakers are weak that low, so 1,560 and 2,600 Hz carry more than they would
// in a true square wave.
const STRENGTHENED_SQUARE = [1, 0, 0.75, 0, 0.55, 0, 0.2, 0, 0.08];
const BELL = [1, 0.3, 0.1];
const REED = [1, 0.6, 0.45, 0.2];

export const scores: Record<Sound, Score> = {
  // Three pulses and a breath, once a second like the red flash.
  alarm: {
    lengthSec: 1,
    peak: 0.98,
    notes: [0, 0.29, 0.58].map((startSec) => ({
      startSec,
      lengthSec: 0.22,
      hz: 520,
      harmonics: STRENGTHENED_SQUARE,
    })),
  },
  // Both bells die away inside the file, so it repeats without a click.
  chime: {
    lengthSec: 1,
    peak: 0.95,
    notes: [
      { startSec: 0, lengthSec: 1, hz: 988 },
      { startSec: 0.18, lengthSec: 0.82, hz: 1319 },
    ].map((note) => ({ ...note, harmonics: BELL, decaySec: 0.17 })),
  },
  // Three steps down, the last sliding away: something has switched off.
  stopped: {
    lengthSec: 1.2,
    peak: 0.9,
    notes: [
      { startSec: 0, lengthSec: 0.22, hz: 988 },
      { startSec: 0.25, lengthSec: 0.22, hz: 784 },
      { startSec: 0.5, lengthSec: 0.7, hz: 622, endHz: 370 },
    ].map((note) => ({ ...note, harmonics: REED, decaySec: 0.4 })),
  },
};
