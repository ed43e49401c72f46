import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import {
  loadTensorflowModel,
  type TfliteModel,
} from 'react-native-fast-tflite';
import type { FaceDetector } from 'react-native-vision-camera-face-detector';

import type { ModelName } from '~/vision/types';

import detectorFile from '../../../../assets/models/detector.tflite';
import eyesFile from '../../../../assets/models/eyes.tflite';
import trunkFile from '../../../../assets/models/trunk.tflite';

/** The native objects that read a frame. A worklet can hold them. */
export type Readers = {
  models: Record<ModelName, TfliteModel>;
  faceDetector: FaceDetector | null;
};

/** In an Android release an asset is a resource, which fast-tflite cannot open. */
async function loadModel(file: number) {
  const { localUri } = await Asset.fromModule(file).downloadAsync();
  if (!localUri) throw new Error('A model could not be copied out of the app.');
  return loadTensorflowModel({ url: localUri }, []);
}

function loadFaceDetector() {
  if (Platform.OS === 'android') {
    // The iOS build has no ML Kit, and there an import would throw at launch.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const mlKit = require('react-native-vision-camera-face-detector');
    const {
      createFaceDetector,
    }: typeof import('react-native-vision-camera-face-detector') = mlKit;
    return createFaceDetector({ runClassifications: true, runLandmarks: true });
  }
  return null;
}

export async function loadReaders(): Promise<Readers> {
  const [detector, trunk, eyes] = await Promise.all(
    [detectorFile, trunkFile, eyesFile].map(loadModel),
  );
  return {
    models: { detector, trunk, eyes },
    faceDetector: loadFaceDetector(),
  };
}
