import type { GreyFrame, Point } from './types';

/**
 * A turned rectangle in the scene, which is the frame set upright and not
 * mirrored, with its origin in the middle. It has a centre, a size in pixels
 * and a clockwise angle in radians.
 */
export type Crop = Point & { width: number; height: number; angle: number };

export function wholeScene({ width, height, rotation }: GreyFrame): Crop {
  'worklet';
  return rotation % 180 === 0
    ? { x: 0, y: 0, width, height, angle: 0 }
    : { x: 0, y: 0, width: height, height: width, angle: 0 };
}

/** A square with the crop's centre and angle, `scale` times its longer side. */
export function squareAround(crop: Crop, scale: number): Crop {
  'worklet';
  const side = scale * Math.max(crop.width, crop.height);
  return { x: crop.x, y: crop.y, width: side, height: side, angle: crop.angle };
}

export function distance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The scene point at `u` across and `v` down a crop, each from 0 to 1. */
export function pointIn(crop: Crop, u: number, v: number): Point {
  'worklet';
  const across = (u - 0.5) * crop.width;
  const down = (v - 0.5) * crop.height;
  const cos = Math.cos(crop.angle);
  const sin = Math.sin(crop.angle);
  return {
    x: crop.x + across * cos - down * sin,
    y: crop.y + across * sin + down * cos,
  };
}

/** Where a scene point lies in the frame as it is stored. */
export function storedPoint(frame: GreyFrame, point: Point): Point {
  'worklet';
  const x = frame.mirrored ? -point.x : point.x;
  const { y } = point;
  const middleX = frame.width / 2;
  const middleY = frame.height / 2;
  if (frame.rotation === 90) return { x: middleX + y, y: middleY - x };
  if (frame.rotation === 180) return { x: middleX - x, y: middleY - y };
  if (frame.rotation === 270) return { x: middleX - y, y: middleY + x };
  return { x: middleX + x, y: middleY + y };
}

/** Whether two face crops lie too close together to hold two heads. */
export function isSameFace(one: Crop, other: Crop): boolean {
  'worklet';
  return distance(one, other) < (one.width + other.width) / 6;
}
