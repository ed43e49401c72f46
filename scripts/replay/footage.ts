import { SECOND_MS } from '~/domain/constants';
import type { EyeSample } from '~/domain/eyeSample';
import { toMs } from '~/domain/numbers';

import type { EyesShown, EyeStep } from './scenario';

/** What the camera sees in one drive, with `t` counted from its start. */
export type Footage = { samples: Iterable<EyeSample>; lengthMs: number };

const OPENNESS = { open: 0.95, closed: 0.05, lost: null };

function lengthMs(steps: EyeStep[]): number {
  return steps.reduce(
    (sum, step) =>
      sum +
      (Array.isArray(step) ? toMs(step[1]) : step.repeat * lengthMs(step.eyes)),
    0,
  );
}

function* unrolled(steps: EyeStep[]): Generator<[EyesShown, number]> {
  for (const step of steps) {
    if (Array.isArray(step)) yield step;
    else
      for (let round = 0; round < step.repeat; round += 1)
        yield* unrolled(step.eyes);
  }
}

function* samplesOf(steps: EyeStep[], fps: number): Generator<EyeSample> {
  const timeOf = (index: number) => Math.round((index * SECOND_MS) / fps);
  let frame = 0;
  let stepEndMs = 0;
  for (const [shown, seconds] of unrolled(steps)) {
    for (stepEndMs += toMs(seconds); timeOf(frame) < stepEndMs; frame += 1) {
      if (shown === 'stalled') continue;
      const [leftOpen, rightOpen] = Array.isArray(shown)
        ? shown
        : [OPENNESS[shown], OPENNESS[shown]];
      yield {
        t: timeOf(frame),
        leftOpen,
        rightOpen,
        faceFound: shown !== 'lost',
      };
    }
  }
}

export function footageOfSteps(steps: EyeStep[], fps: number): Footage {
  return { samples: samplesOf(steps, fps), lengthMs: lengthMs(steps) };
}
