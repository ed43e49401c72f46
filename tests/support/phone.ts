import { createRuntime } from '~/state/runtime';

import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createSimulatedServices } from '../../dev/standIns/simulatedServices';
import { listenForCues } from '../../scripts/replay/cueLog';
import { footageOfSteps } from '../../scripts/replay/footage';
import { setUpPhone, storeGiven } from '../../scripts/replay/given';
import { createPlayback } from '../../scripts/replay/playback';

export const NUMBERS = ['+12025550142', '+12025550187'];
export const SMS_ON = { settings: { smsEnabled: true }, contacts: NUMBERS };

export const blinking = (seconds, closedSec = 0.2) => ({
  repeat: seconds / 4,
  eyes: [
    ['open', 2],
    ['closed', closedSec],
    ['open', 2 - closedSec],
  ],
});

/** The real app below its screens, on a simulated phone. */
export function launch({
  at = '2027-05-11T09:20',
  store = undefined,
  adjust = undefined,
  ...given
} = {}) {
  const disk = store ?? createMemoryStore();
  if (!store) storeGiven(createSimulatedServices(new Date(at), disk), given);
  const services = createSimulatedServices(new Date(at), disk);
  setUpPhone(services, given);
  adjust?.(services);

  const runtime = createRuntime(services);
  const heard = listenForCues(services, runtime);
  const { play } = createPlayback(services, runtime);
  const drive = () => runtime.drive.getState();
  const trips = () => runtime.trips.getState();
  const eyesAt = (fps, ...steps) => play(footageOfSteps(steps, fps));
  const eyes = (...steps) => eyesAt(10, ...steps);
  const logs = () => trips().ids.map(trips().read).reverse();

  return {
    ...services,
    runtime,
    drive,
    trips,
    eyes,
    eyesAt,
    /** Every finished trip, oldest first. */
    logs,
    view: () => drive().view,
    baseline: () => runtime.baseline.getState().baseline,
    notices: () => runtime.notices.getState().notices,
    looping: () => services.speaker.controls.getState().looping,
    vibrating: () => services.vibrator.controls.getState().looping,
    outbox: () => services.sms.controls.getState().outbox,
    cueSecs: (name) =>
      heard.filter(({ cue }) => cue === name).map(({ sec }) => sec),
    /** Sleeps until the alarm, and dismisses it `delaySec` later. */
    async nodOff(delaySec = 2) {
      while (!drive().view.alarmRinging) await eyes(['closed', 0.1]);
      await eyes(['open', delaySec - 0.1]);
      drive().dismissAlarm();
    },
    end() {
      drive().end();
      return logs().at(-1);
    },
  };
}

export async function startDriving(options = {}) {
  const phone = launch(options);
  await phone.drive().start();
  return phone;
}
