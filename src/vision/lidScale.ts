import { GRIN, LIDS } from './constants';

/**
 * This driver's open lid gap: the widest mean of any block of readings. It
 * never falls, so lids that sink over an hour do not become the new normal.
 */
export type LidScale = { widest: number | null; sum: number; count: number };

export function createLidScale(): LidScale {
  'worklet';
  return { widest: null, sum: 0, count: 0 };
}

export function learnGap(scale: LidScale, gap: number): void {
  'worklet';
  if (gap < LIDS.learnFromGap) return;
  scale.sum += gap;
  if (++scale.count < LIDS.blockReadings) return;
  scale.widest = Math.max(scale.widest ?? 0, scale.sum / scale.count);
  scale.sum = scale.count = 0;
}

/** How far a gap lies from shut (0) to open (1), for this driver and this grin. */
export function openShare(
  { widest, sum, count }: LidScale,
  gap: number,
  grin: number,
): number {
  'worklet';
  const own = widest ?? (count < LIDS.firstReadings ? Infinity : sum / count);
  const expected = Math.min(own, LIDS.typicalGap) * (1 - GRIN.narrowing * grin);
  const open = Math.max(expected, LIDS.narrowestGap);
  return Math.max(0, gap - LIDS.shutGap) / (open - LIDS.shutGap);
}

export function opennessOf(share: number): number {
  'worklet';
  return 1 / (1 + Math.exp(LIDS.steepness * (LIDS.halfOpenShare - share)));
}
