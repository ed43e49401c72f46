import type { Cancel, Clock, EyeListener } from '~/services/types';

import { FRAMES_A_SECOND, type FrameListener } from './frameWorklet';

/** Three seconds in which no frame could be read is no passing fault. */
const FATAL_ERRORS_IN_A_ROW = 3 * FRAMES_A_SECOND;

type Relay = FrameListener & { fail(error: unknown): void; close: Cancel };

/** Passes one drive's frames from the camera's thread on to its listener. */
export function createRelay(listener: EyeListener, clock: Clock): Relay {
  let open = true;
  let errorsInARow = 0;
  let shortestLagMs = Infinity;

  function fail(error: unknown) {
    if (!open) return;
    open = false;
    console.warn('The eyes cannot be read.', error);
    listener.onFatal();
  }

  return {
    onSample(sample) {
      if (!open) return;
      errorsInARow = 0;
      // On iOS the worklet's clock counts the phone's sleep and this runtime's
      // does not, so they can be days apart. The quickest delivery shows by how
      // much, and whatever a sample took beyond that is its age.
      const lagMs = performance.now() - sample.t;
      shortestLagMs = Math.min(shortestLagMs, lagMs);
      listener.onSample({
        ...sample,
        t: clock.monotonicMs() - (lagMs - shortestLagMs),
      });
    },
    onError(message) {
      if (++errorsInARow >= FATAL_ERRORS_IN_A_ROW) fail(message);
    },
    fail,
    close() {
      open = false;
    },
  };
}
