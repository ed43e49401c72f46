import { MARGIN, SEATS } from './constants';
import { distance, isSameFace, type Crop } from './crop';

type Seat = { face: Crop; seenAt: number };

/** Who sits where. */
export type Seats = {
  driver: (Seat & { chosenAt: number; sizedAt: number }) | null;
  passengers: Seat[];
  /** Since when someone has sat nearer to the phone than the driver. */
  rivalSince: number | null;
};

export function createSeats(): Seats {
  'worklet';
  return { driver: null, passengers: [], rivalSince: null };
}

function isBehind(face: Crop, other: Crop): boolean {
  'worklet';
  return face.width < SEATS.sameRowShare * other.width;
}

function sitsIn(face: Crop, seat: Seat): boolean {
  'worklet';
  const headWidth = seat.face.width / MARGIN.face;
  return distance(face, seat.face) < headWidth && !isBehind(seat.face, face);
}

/** Whether a doubt about the driver, begun at `since`, has lasted long enough. */
function isOutOfPatience(chosenAt: number, since: number, t: number): boolean {
  'worklet';
  const earnedMs = Math.max(since - chosenAt, SEATS.minPatienceMs);
  return t - since > Math.min(earnedMs, SEATS.maxPatienceMs);
}

/** The faces that may be the driver's, the likeliest first. */
export function possibleDrivers<Face extends Crop>(
  { driver, passengers, rivalSince }: Seats,
  faces: Face[],
  t: number,
): Face[] {
  'worklet';
  const bySize = [...faces].sort((a, b) => b.width - a.width);
  if (!driver) return bySize;

  const fromSeat = (face: Crop) => distance(face, driver.face);
  const isPassenger = (face: Crop) =>
    passengers.some(
      (seat) =>
        sitsIn(face, seat) && distance(face, seat.face) < fromSeat(face),
    );
  // In the end a smaller face is taken: the phone may have been moved back.
  const anySize = isOutOfPatience(driver.chosenAt, driver.seenAt, t);
  const inSeat = bySize
    .filter((face) => anySize || !isBehind(face, driver.face))
    .filter((face) => !isPassenger(face))
    .sort((a, b) => fromSeat(a) - fromSeat(b));
  if (rivalSince === null || !isOutOfPatience(driver.chosenAt, rivalSince, t))
    return inSeat;
  return bySize.filter(
    (face) => isBehind(driver.face, face) || inSeat.includes(face),
  );
}

/** Notes where the tracked driver is now. */
export function followDriver(
  { driver }: Seats,
  { x, y }: Crop,
  t: number,
): void {
  'worklet';
  if (!driver) return;
  driver.face = { ...driver.face, x, y };
  driver.seenAt = t;
}

/** Notes a detection of the driver's `face` among all of the `faces` seen. */
export function seatDriver(
  seats: Seats,
  face: Crop,
  faces: Crop[],
  t: number,
): void {
  'worklet';
  const before = seats.driver;
  const isNew = !before || (seats.rivalSince !== null && !sitsIn(face, before));
  if (isNew) {
    seats.driver = { face, seenAt: t, chosenAt: t, sizedAt: t };
  } else {
    const growth = (face.width * (t - before.sizedAt)) / SEATS.growMs;
    const width = Math.min(face.width, before.face.width + growth);
    seats.driver = {
      ...before,
      face: { ...face, width },
      seenAt: t,
      sizedAt: t,
    };
  }

  const others = faces.filter((other) => !isSameFace(other, face));
  const hasRival = others.some((other) => isBehind(face, other));
  seats.rivalSince = hasRival ? (seats.rivalSince ?? t) : null;
  seats.passengers = seats.passengers
    .filter((seat) => t - seat.seenAt < SEATS.rememberMs)
    .filter((seat) => !faces.some((seen) => isSameFace(seen, seat.face)))
    .concat(others.map((other) => ({ face: other, seenAt: t })));
}
