/** A change to every pixel, which may vary with its place and the frame's number. */
function everyPixel(change) {
  let count = 0;
  return (frame) => {
    const { pixels, width } = frame;
    const changed = new Uint8ClampedArray(pixels.length);
    for (let at = 0; at < pixels.length; at++)
      changed[at] = change(pixels[at], at % width, count, at, frame);
    count++;
    return { ...frame, pixels: new Uint8Array(changed.buffer) };
  };
}

/** Seeded sensor noise with this standard deviation. */
export function noise(deviation) {
  let seed = 20270107;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  return everyPixel(
    (grey) => grey + 2 * deviation * (random() + random() + random() - 1.5),
  );
}

// Jest makes each reach for a global slow.
const { round, sin } = Math;

export const passingLights = () =>
  everyPixel(
    (grey, x, count) => grey * (0.7 + 0.5 * sin(0.9 * count + x / 90)),
  );

export const shake = () =>
  everyPixel((_, __, count, at, { pixels, width }) => {
    const [across, down] = [
      round(14 * sin(2.1 * count)),
      round(14 * sin(1.3 * count)),
    ];
    return pixels[at + down * width + across];
  });

export const blur = () =>
  everyPixel((_, __, ___, at, { pixels, width }) => {
    let sum = 0;
    for (let step = -3; step <= 3; step++)
      sum += pixels[at + step * (width + 1)];
    return sum / 7;
  });

/** A dark, hazy driver between two windows full of sun. */
export const backlight = () =>
  everyPixel((grey, x) => (x < 110 || x > 370 ? 255 : 20 + grey / 6));
