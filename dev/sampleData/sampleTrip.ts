import { offsetAfterDismissal } from '~/domain/algorithm/dismissal';
import { explainThreshold } from '~/domain/algorithm/threshold';
import { bandAt } from '~/domain/algorithm/timeBand';
import { AUTO, LEARNING, MINUTE_MS } from '~/domain/constants';
import { idAt } from '~/domain/ids';
import type {
  AutoBaseline,
  Lesson,
  Sensitivity,
  SmsResult,
  TripLog,
} from '~/domain/models';
import { toMs, toSeconds } from '~/domain/numbers';
import { DEFAULT_SETTINGS } from '~/domain/settings';
import { addEntry, openLog, type TripFact } from '~/domain/trips/log';

export type Story = {
  hour: number;
  minutes: number;
  /** Each with its minute, and how long the driver took to dismiss it. */
  alerts?: [minute: number, delaySec: number][];
  cues?: [minute: number, cue: 'slump' | 'break'][];
  /** The outcome of the batch that the last alert sent. */
  sms?: SmsResult;
  unseenShare?: number;
  interrupted?: boolean;
};

const CONTACT_COUNT = 2;

function lessonOf({ minutes, cues }: Story, random: () => number): Lesson {
  if (minutes * MINUTE_MS < AUTO.minTripMs) return { outcome: 'too_short' };
  if (cues?.some(([minute]) => minute * MINUTE_MS < LEARNING.freshMs))
    return { outcome: 'tired' };
  return { outcome: 'learned', blinkP90Sec: toSeconds(310 + 70 * random()) };
}

/** Writes a story down with the same entries as a real drive. */
export function sampleTrip(
  story: Story,
  start: Date,
  mode: Sensitivity,
  baseline: AutoBaseline,
  random: () => number,
): TripLog {
  const settings = { ...DEFAULT_SETTINGS, sensitivity: mode };
  const newId = () =>
    idAt(start, (length) => Uint8Array.from({ length }, () => 256 * random()));
  const timeBand = bandAt(start);
  const thresholdSec = explainThreshold(settings, baseline, timeBand).sec;
  const lengthMs = story.minutes * (1 + random() / 8) * MINUTE_MS;

  let log = openLog(newId(), start, { mode, timeBand, thresholdSec });
  let longestClosureMs = 400 + 400 * random();
  let { offsetSec } = baseline;
  const add = (atMs: number, fact: TripFact) => {
    log = addEntry(log, { ...fact, atMs }, newId);
  };

  story.cues?.forEach(([minute, cue]) =>
    add(minute * MINUTE_MS, { kind: 'cue', cue }),
  );
  story.alerts?.forEach(([minute, delaySec], index, alerts) => {
    const atMs = minute * MINUTE_MS;
    const result = index === alerts.length - 1 ? story.sms : undefined;
    const ms = toMs(thresholdSec + delaySec / 3);
    const offsetChangeSec =
      mode === 'auto'
        ? offsetAfterDismissal(offsetSec, delaySec) - offsetSec
        : 0;
    longestClosureMs = Math.max(longestClosureMs, ms);
    offsetSec += offsetChangeSec;
    add(atMs, { kind: 'alert', smsRecipients: result ? CONTACT_COUNT : null });
    add(atMs, { kind: 'closure', ms, alerts: 1 });
    add(atMs + toMs(delaySec), {
      kind: 'dismissal',
      delaySec,
      offsetChangeSec,
    });
    if (result) add(atMs + toMs(3), { kind: 'sms', result });
  });

  const endBand = bandAt(new Date(start.getTime() + lengthMs));
  add(lengthMs, {
    kind: 'progress',
    thresholdSec: explainThreshold(
      settings,
      { ...baseline, offsetSec },
      endBand,
    ).sec,
    longestClosureMs,
    unseenMs: lengthMs * (story.unseenShare ?? 0.01 + 0.03 * random()),
  });
  add(
    lengthMs,
    story.interrupted
      ? { kind: 'interrupted', cause: 'left_foreground' }
      : { kind: 'completed', lesson: lessonOf(story, random) },
  );
  return log;
}
