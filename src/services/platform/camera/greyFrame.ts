import type { Frame } from 'react-native-vision-camera';

import type { GreyFrame } from '~/vision/types';

/** A frame's orientation says where its top has gone. These turn it back. */
const CLOCKWISE_TO_UPRIGHT = {
  up: 0,
  left: 90,
  down: 180,
  right: 270,
} as const;

/** A view of the frame's Y plane, which is valid until the frame is disposed. */
export function greyFrameOf(frame: Frame): GreyFrame {
  'worklet';
  const [luma] = frame.getPlanes();
  return {
    pixels: new Uint8Array(luma.getPixelBuffer()),
    // On Android the plane's own width counts the padding.
    width: frame.width,
    height: frame.height,
    stride: luma.bytesPerRow,
    rotation: CLOCKWISE_TO_UPRIGHT[frame.orientation],
    // The camera is asked for a mirror image; the flag says that it still owes one.
    mirrored: !frame.isMirrored,
  };
}
