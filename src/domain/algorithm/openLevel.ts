import { BLINK, EYES, SECOND_MS } from '../constants';
import { median } from '../numbers';

type Second = { from: number; readings: number[] };

/** The median of the last minute's open samples, refreshed once a second. */
export type OpenLevel = { value: number; past: Second[]; current: Second };

export function trackOpenLevel(
  level: OpenLevel | null,
  t: number,
  openness: number,
): OpenLevel | null {
  if (openness < EYES.openFrom) return level;

  const next = { from: t, readings: [openness] };
  if (!level) return { value: openness, past: [], current: next };

  const { from, readings } = level.current;
  if (t - from < SECOND_MS)
    return { ...level, current: { from, readings: [...readings, openness] } };

  const past = [...level.past, level.current].filter(
    (second) => t - second.from <= BLINK.openLevelWindowMs,
  );
  const value = median(
    next.readings.concat(...past.map((second) => second.readings)),
  );
  return { value, past, current: next };
}
