import { studyEyes } from '../algorithm/lesson';
import { CLOSURE, DRIVE } from '../constants';
import type { EyeSample } from '../eyeSample';
import { toMs } from '../numbers';
import { raiseAlert } from './alert';
import { checkBreak } from './breakCue';
import {
  extend,
  lengthMs,
  NEW_CLOSURE,
  reaches,
  settleTail,
  wasNarrowBlink,
  type Closure,
} from './closure';
import { record } from './effects';
import { lidsOf, readSample, type Lids } from './reading';
import { readingAt, see, stretchMs, type Sight } from './sight';
import { clearSlump } from './slumpCue';
import type { Turn, Watch } from './types';

function keepClosure(watch: Watch, closure: Closure): void {
  watch.closure = closure;
  watch.longestClosureMs = Math.max(watch.longestClosureMs, lengthMs(closure));
}

function endClosure(turn: Turn, closure: Closure, endedAt: number): void {
  const ms = lengthMs(closure);
  turn.drive.watch.closure = null;
  if (closure.alerts > 0)
    record(turn, [{ kind: 'closure', ms, alerts: closure.alerts }]);
  else checkBreak(turn, { endedAt, ms });
}

/** Accounts for the time between the sample `before` and this one. */
function passTime(turn: Turn, closure: Closure, before: Sight): void {
  const { t } = turn;
  const { watch } = turn.drive;
  const { openness } = readingAt(before, t);

  if (openness !== null) {
    const longer = extend(closure, lidsOf(openness), before.sampledAt, t);
    keepClosure(watch, longer);
    if (wasNarrowBlink(longer)) endClosure(turn, longer, t);
    return;
  }
  // A lapsed closure is kept until the eyes are back: it can still make a slump.
  const pausedMs = stretchMs(before, t);
  const eyesAreBack = watch.sight.reading.openness !== null;
  if (eyesAreBack && pausedMs > CLOSURE.maxPauseMs)
    endClosure(turn, closure, t - pausedMs);
}

function followLids(turn: Turn, lids: Lids): void {
  const { alarm, watch } = turn.drive;
  const running = watch.closure ?? (lids === 'closed' ? NEW_CLOSURE : null);
  if (!running) return;

  const closure = lids === 'half_open' ? running : settleTail(running);
  keepClosure(watch, closure);
  if (lids === 'open') endClosure(turn, closure, turn.t);
  else if (!alarm && reaches(closure, lids, toMs(watch.threshold.sec)))
    raiseAlert(turn, closure);
}

export function takeSample(turn: Turn, sample: EyeSample): void {
  const { t } = turn;
  const { watch } = turn.drive;
  const before = watch.sight;
  const reading = readSample(sample);
  const { openness } = reading;
  const lidGap = openness === null ? null : (sample.lidGap ?? openness);

  watch.sight = see(before, t, reading);
  watch.study = studyEyes(watch.study, t, lidGap);
  if (openness !== null) clearSlump(turn);
  if (watch.closure) passTime(turn, watch.closure, before);
  if (openness !== null) followLids(turn, lidsOf(openness));
  if (t - watch.savedAt >= DRIVE.saveEveryMs) record(turn, []);
}
