import { memo, useEffect, useState, useSyncExternalStore } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useFrameOutput,
  type Frame,
} from 'react-native-vision-camera';

import { isInForeground, onForegroundChange } from '../foreground';
import { FRAMES_A_SECOND } from './frameWorklet';
import { useMountOrientation } from './useMountOrientation';

const RESTART_AFTER_MS = 1_000;

export type FrontCameraProps = { onFrame?: (frame: Frame) => void };

/** Frames are dropped by design while one is read; the default logs each. */
const ignoreDroppedFrame = () => undefined;

export const FrontCamera = memo(function FrontCamera({
  onFrame,
}: FrontCameraProps) {
  const inForeground = useSyncExternalStore(onForegroundChange, isInForeground);

  // Neither platform restarts a session after an error. Whether the drive is
  // over is for its no-frames timer to say.
  const [restarting, setRestarting] = useState(false);
  useEffect(() => {
    if (!restarting) return;
    const timer = setTimeout(() => setRestarting(false), RESTART_AFTER_MS);
    return () => clearTimeout(timer);
  }, [restarting]);

  const frames = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    // On iOS, which way to turn a front camera's raw buffer depends on a mirror
    // setting that is not reported, and the hardware turns it for next to
    // nothing. Android reports the turn exactly, and would do it on the CPU.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
  useMountOrientation(frames);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="front"
      isActive={inForeground && !restarting}
      outputs={[frames]}
      // Unless the frames come first, iOS picks a format for the preview's size.
      constraints={[{ resolutionBias: frames }, { fps: FRAMES_A_SECOND }]}
      // Under "auto", a frame does not say whether it is a mirror image.
      mirrorMode="on"
      orientationSource="custom"
      // Android's default SurfaceView is not clipped or faded with its parent.
      implementationMode="compatible"
      onError={(error) => {
        console.warn('The camera reported an error.', error);
        setRestarting(true);
      }}
    />
  );
});
