import { v7 } from 'uuid';

/** A version 7 UUID starts with its time, so ids sort without their records. */
export function idAt(
  time: Date,
  randomBytes: (count: number) => Uint8Array,
): string {
  return v7({ msecs: time.getTime(), random: randomBytes(16) });
}

export function timeOfId(id: string): Date {
  return new Date(parseInt(id.slice(0, 8) + id.slice(9, 13), 16));
}
