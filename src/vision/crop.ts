import type { GreyFrame, Point } from './types';

/**
 * A turned rectangle in the scene, which is the frame set upright and not
 * mirrored. It has a centre, a size in pixels and a clockwise angle in radians.
 */
export type Crop = Point & { width: number; height: number; angle: number };

export function sceneSize(frame: GreyFrame): { width: number; height: number } {
  'worklet';
  return frame.rotation % 180 === 0
    ? { width: frame.width, height: frame.height }
    : { width: frame.height, height: frame.width };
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
  const x = frame.mirrored ? sceneSize(frame).width - point.x : point.x;
  const { y } = point;
  if (frame.rotation === 90) return { x: y, y: frame.height - x };
  if (frame.rotation === 180)
    return { x: frame.width - x, y: frame.height - y };
  if (frame.rotation === 270) return { x: frame.width - y, y: x };
  return { x, y };
}
