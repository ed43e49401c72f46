import type { Services } from '~/services/types';

import { createStandInAddressBook } from './addressBook';
import { createStandInDevice } from './device';
import { createStandInLocator } from './locator';
import { createMemoryStore } from './memoryStore';
import { createScriptedCamera } from './scriptedCamera';
import { createSilentSpeaker, createStandInVibrator } from './silentOutputs';
import { createSimulatedClock } from './simulatedClock';
import { createStandInSms } from './sms';

/** A whole phone on a simulated clock, for replays and tests. */
export function createSimulatedServices(
  start: Date,
  store = createMemoryStore(),
) {
  const clock = createSimulatedClock(start);
  return {
    addressBook: createStandInAddressBook(),
    camera: createScriptedCamera(),
    clock,
    device: createStandInDevice(),
    locator: createStandInLocator(clock),
    sms: createStandInSms(clock),
    speaker: createSilentSpeaker(),
    store,
    vibrator: createStandInVibrator(),
  } satisfies Services;
}

export type SimulatedServices = ReturnType<typeof createSimulatedServices>;
