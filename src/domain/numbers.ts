import { SECOND_MS } from './constants';

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function toMs(seconds: number): number {
  return Math.round(seconds * SECOND_MS);
}

export function toSeconds(ms: number): number {
  return Math.round(ms) / SECOND_MS;
}

/** Keeps sums of 0.1 steps exact. Adding 0 turns −0 into 0. */
export function toTenths(value: number): number {
  return Math.round(value * 10) / 10 + 0;
}

/** Interpolates between ranks. `values` must not be empty. */
export function quantile(values: number[], share: number): number {
  const sorted = new Float64Array(values).sort();
  const rank = (sorted.length - 1) * share;
  const below = sorted[Math.floor(rank)];
  return below + (sorted[Math.ceil(rank)] - below) * (rank % 1);
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}
