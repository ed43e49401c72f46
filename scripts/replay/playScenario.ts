import { explainThreshold } from '~/domain/algorithm/threshold';
import { bandAt } from '~/domain/algorithm/timeBand';
import { HOUR_MS, SMS } from '~/domain/constants';
import type { AutoBaseline, TripLog } from '~/domain/models';
import { toMs, toSeconds } from '~/domain/numbers';
import { chipLabel } from '~/presentation/chip';
import type { KeyValueStore } from '~/services/types';
import { createRuntime, type Runtime } from '~/state/runtime';
import { openStores } from '~/state/stores';

import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createSimulatedServices } from '../../dev/standIns/simulatedServices';
import { listenForCues, type HeardCue } from './cueLog';
import { footageOfSteps, type Footage } from './footage';
import { setUpPhone, storeGiven } from './given';
import { createPlayback } from './playback';
import {
  MAX_DRIVE_HOURS,
  type DrivePlan,
  type Given,
  type Scenario,
} from './scenario';

export type DriveResult = TripLog & {
  baseline: AutoBaseline;
  cues: HeardCue[];
  messages: { sec: number; numbers: string[]; text: string }[];
  chip: string;
};

function dismissAsPlanned(
  { drive, services }: Runtime,
  delaysSec: DrivePlan['dismissAfterSec'],
): void {
  let alerts = 0;
  drive.subscribe(({ view, dismissAlarm }, before) => {
    if (!view?.alarmRinging || before.view?.alarmRinging) return;
    const delaySec = delaysSec[Math.min(alerts, delaysSec.length - 1)];
    alerts += 1;
    if (delaySec !== null) services.clock.after(toMs(delaySec), dismissAlarm);
  });
}

async function playDrive(
  store: KeyValueStore,
  given: Given,
  plan: DrivePlan,
  footage: Footage,
): Promise<DriveResult> {
  if (footage.lengthMs > MAX_DRIVE_HOURS * HOUR_MS)
    throw new Error(`a drive may last at most ${MAX_DRIVE_HOURS} hours`);

  const start = new Date(plan.start);
  const services = createSimulatedServices(start, store);
  setUpPhone(services, given);
  const runtime = createRuntime(services);
  const earlierIds = new Set(runtime.trips.getState().ids);
  const cues = listenForCues(services, runtime);
  const { play, wait } = createPlayback(services, runtime);
  dismissAsPlanned(runtime, plan.dismissAfterSec);

  await runtime.drive.getState().start();
  await play(footage);
  const end = services.clock.now();
  if (plan.end !== 'kill') {
    runtime.drive.getState().end();
    await wait(
      SMS.locationLimitMs + toMs(Math.max(...plan.dismissAfterSec.map(Number))),
    );
  }

  // A new launch sees only what was stored.
  const stored = openStores(createSimulatedServices(end, store));
  const { ids, read } = stored.trips.getState();
  const log = read(ids.findLast((id) => !earlierIds.has(id)) ?? '');
  if (!log) throw new Error(`the drive at ${plan.start} left no trip`);

  const { baseline } = stored.baseline.getState();
  return {
    ...log,
    baseline,
    cues,
    messages: services.sms.controls
      .getState()
      .outbox.map(({ at, numbers, text }) => ({
        sec: toSeconds(at.getTime() - start.getTime()),
        numbers,
        text,
      })),
    chip: chipLabel(
      explainThreshold(
        stored.settings.getState().settings,
        baseline,
        bandAt(end),
      ),
    ),
  };
}

export async function playScenario(
  { given, drives }: Scenario,
  readTrace: (path: string) => Footage,
): Promise<DriveResult[]> {
  const store = createMemoryStore();
  storeGiven(createSimulatedServices(new Date(drives[0].start), store), given);

  const results: DriveResult[] = [];
  for (const plan of drives) {
    const footage = plan.eyes
      ? footageOfSteps(plan.eyes, plan.fps)
      : readTrace(plan.trace ?? '');
    results.push(await playDrive(store, given, plan, footage));
  }
  return results;
}
