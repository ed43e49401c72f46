const PADDING = 48;

/** Where a pixel of the upright picture lies once its top has gone to that side. */
const TURNS = {
  up: (x, y) => [x, y],
  left: (x, y, width) => [y, width - 1 - x],
  down: (x, y, width, height) => [width - 1 - x, height - 1 - y],
  right: (x, y, _, height) => [height - 1 - y, x],
};

/**
 * A VisionCamera frame of an upright picture. Rows are padded with white, the
 * last row excepted, as on Android, and disposing it frees the pixels.
 */
export function cameraFrame(
  picture,
  { orientation = 'up', mirrorImage = false } = {},
) {
  const sideways = orientation === 'left' || orientation === 'right';
  const [width, height] = sideways
    ? [picture.height, picture.width]
    : [picture.width, picture.height];
  const bytesPerRow = width + PADDING;
  const luma = new Uint8Array(bytesPerRow * height - PADDING).fill(255);

  for (let y = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++) {
      const shownX = mirrorImage ? picture.width - 1 - x : x;
      const at = TURNS[orientation](shownX, y, picture.width, picture.height);
      luma[at[1] * bytesPerRow + at[0]] =
        picture.pixels[y * picture.stride + x];
    }
  }

  return {
    width,
    height,
    orientation,
    // The frame's own is 0 on Android, for any planar format.
    bytesPerRow: 0,
    // Relative to the mirror image that the app asks for.
    isMirrored: !mirrorImage,
    getPlanes: () => [
      { width: bytesPerRow, bytesPerRow, getPixelBuffer: () => luma.buffer },
    ],
    dispose: jest.fn(() => void luma.fill(0)),
  };
}

/** ML Kit's report of the drawn driver, naming the eyes by the picture's sides. */
export const mlKitFace = (changes = {}) => ({
  bounds: { x: 135, y: 180, width: 210, height: 220 },
  landmarks: { LEFT_EYE: { x: 200, y: 270 }, RIGHT_EYE: { x: 280, y: 270 } },
  leftEyeOpenProbability: 0.99,
  rightEyeOpenProbability: 0.99,
  yawAngle: 0,
  dispose: jest.fn(),
  ...changes,
});
