import type { Frame } from 'react-native-vision-camera';
import type {
  Face,
  FaceDetector,
} from 'react-native-vision-camera-face-detector';

import type { DetectedFace, Point } from '~/vision/types';

/** A probability for an eye that was not located is a guess. */
function eyeOf(at: Point | undefined, open: number | undefined) {
  'worklet';
  return at ? { at, open: open ?? null } : { at: null, open: null };
}

function toDetectedFace(face: Face): DetectedFace {
  'worklet';
  const { landmarks } = face;
  const first = eyeOf(landmarks?.LEFT_EYE, face.leftEyeOpenProbability);
  const second = eyeOf(landmarks?.RIGHT_EYE, face.rightEyeOpenProbability);
  // ML Kit's documentation means now the subject's left, now the picture's, so
  // position decides. Android's picture is no mirror image: the person's left
  // eye is the one further to the right.
  const swapped = first.at && second.at && first.at.x < second.at.x;
  const [left, right] = swapped ? [second, first] : [first, second];

  return {
    box: face.bounds,
    leftEye: left.at,
    rightEye: right.at,
    leftOpen: left.open,
    rightOpen: right.open,
    yawDegrees: face.yawAngle,
  };
}

export function detectFaces(
  detector: FaceDetector,
  frame: Frame,
): DetectedFace[] {
  'worklet';
  const faces = detector.detectFaces(frame);
  try {
    return faces.map(toDetectedFace);
  } finally {
    faces.forEach((face) => face.dispose());
  }
}
