import { useEffect } from 'react';
import {
  useOrientation,
  type CameraOrientation,
  type CameraOutput,
} from 'react-native-vision-camera';

const STEADY_FOR_MS = 700;

function turn(output: CameraOutput, orientation: CameraOrientation) {
  output.outputOrientation = orientation;
}

/**
 * Keeps frames upright by gravity, which also works under rotation lock. Left
 * to itself VisionCamera follows every accelerometer reading, so a pothole
 * would turn the picture and lose the face.
 */
export function useMountOrientation(output: CameraOutput) {
  const orientation = useOrientation('device');

  useEffect(() => {
    if (!orientation) return;
    const timer = setTimeout(() => turn(output, orientation), STEADY_FOR_MS);
    return () => clearTimeout(timer);
  }, [output, orientation]);
}
