import { setImmediate } from 'node:timers/promises';

import type { Runtime } from '~/state/runtime';

import type { SimulatedServices } from '../../dev/standIns/simulatedServices';
import type { Footage } from './footage';

/** Moves simulated time, and lets promises settle at the moment they would. */
export function createPlayback(
  { camera, clock }: SimulatedServices,
  { drive }: Runtime,
) {
  // Yielding after each of a million samples would take most of a replay's time.
  function mayHavePromises(): boolean {
    const { view, sms } = drive.getState();
    return !view || view.banner === 'slump' || Boolean(sms?.pending);
  }

  async function play({ samples, lengthMs }: Footage): Promise<void> {
    const startMs = clock.monotonicMs();
    await setImmediate();
    for (const sample of samples) {
      const t = startMs + sample.t;
      while (clock.runNextTimer(t)) if (mayHavePromises()) await setImmediate();
      camera.emit({ ...sample, t });
      if (mayHavePromises()) await setImmediate();
    }
    while (clock.runNextTimer(startMs + lengthMs))
      if (mayHavePromises()) await setImmediate();
  }

  return { play, wait: (lengthMs: number) => play({ samples: [], lengthMs }) };
}
