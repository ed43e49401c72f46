/** A region of the plane: its bounds, and a point's distance outside its edge. */
export type Shape = {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
  distance: (x: number, y: number) => number;
};

/** A grey level from 0 to 255, flat or varying with the position. */
type Tone = number | ((x: number, y: number) => number);

/** `soft` feathers the edge over that distance. */
export type Paint = (
  shape: Shape,
  tone: Tone,
  style?: { opacity?: number; soft?: number },
) => void;

export type Picture = { pixels: Uint8Array; width: number; height: number };

/** Where a drawing's origin lies in the picture, its pixels a unit, and its turn. */
export type Placement = {
  x: number;
  y: number;
  scale: number;
  radians?: number;
};

export function ellipse(
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
): Shape {
  const distance = (px: number, py: number) => {
    const u = (px - x) / halfWidth;
    const v = (py - y) / halfHeight;
    const radius = Math.sqrt(u * u + v * v);
    const slope = Math.sqrt((u / halfWidth) ** 2 + (v / halfHeight) ** 2);
    return slope === 0
      ? -Math.min(halfWidth, halfHeight)
      : ((radius - 1) * radius) / slope;
  };
  return { x, y, halfWidth, halfHeight, distance };
}

export function roundedBox(
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
  radius: number,
): Shape {
  const distance = (px: number, py: number) => {
    const u = Math.abs(px - x) - halfWidth + radius;
    const v = Math.abs(py - y) - halfHeight + radius;
    return (
      (u > 0 && v > 0 ? Math.sqrt(u * u + v * v) : Math.max(u, v)) - radius
    );
  };
  return { x, y, halfWidth, halfHeight, distance };
}

/**
 * The space between two arcs that share their ends: an almond, or a crescent if
 * both bow the same way. `top` and `bottom` are how far below `y` each bows.
 */
export function almond(
  x: number,
  y: number,
  halfWidth: number,
  top: number,
  bottom: number,
): Shape {
  const distance = (px: number, py: number) => {
    const bow = 1 - ((px - x) / halfWidth) ** 2;
    return Math.max(
      y + top * bow - py,
      py - y - bottom * bow,
      Math.abs(px - x) - halfWidth,
    );
  };
  return {
    x,
    y,
    halfWidth,
    halfHeight: Math.max(Math.abs(top), Math.abs(bottom)),
    distance,
  };
}

export function within(shape: Shape, mask: Shape): Shape {
  return {
    ...shape,
    distance: (x, y) => Math.max(shape.distance(x, y), mask.distance(x, y)),
  };
}

/** Paints anti-aliased shapes, given in a drawing's own units, onto a picture. */
export function painter(
  { pixels, width, height }: Picture,
  { x, y, scale, radians = 0 }: Placement,
): Paint {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return (shape, tone, { opacity = 1, soft = 0 } = {}) => {
    const edge = Math.max(soft, 1.2 / scale);
    const [across, down] = [shape.halfWidth + edge, shape.halfHeight + edge];
    const centreX = x + (shape.x * cos - shape.y * sin) * scale;
    const centreY = y + (shape.x * sin + shape.y * cos) * scale;
    const reachX = (across * Math.abs(cos) + down * Math.abs(sin)) * scale;
    const reachY = (across * Math.abs(sin) + down * Math.abs(cos)) * scale;
    const left = Math.max(0, Math.floor(centreX - reachX));
    const right = Math.min(width, centreX + reachX);
    const bottom = Math.min(height, centreY + reachY);

    for (
      let row = Math.max(0, Math.floor(centreY - reachY));
      row < bottom;
      row++
    ) {
      const dy = (row + 0.5 - y) / scale;
      for (let column = left; column < right; column++) {
        const dx = (column + 0.5 - x) / scale;
        const u = dx * cos + dy * sin;
        const v = dy * cos - dx * sin;
        const cover = 0.5 - shape.distance(u, v) / edge;
        if (cover <= 0) continue;
        const at = row * width + column;
        const grey = typeof tone === 'number' ? tone : tone(u, v);
        pixels[at] +=
          (grey - pixels[at]) * (cover < 1 ? cover : 1) * opacity + 0.5;
      }
    }
  };
}
