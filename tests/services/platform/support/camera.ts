import { isAndroid as mockIsAndroid } from './phone';

// The native objects behind VisionCamera, fast-tflite and the face detector.
// The libraries' own JavaScript runs on top of them.

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject(name) {
      if (name.includes('FaceDetector') && !mockIsAndroid) {
        throw new Error(`Cannot create an instance of HybridObject "${name}"`);
      }
      return mockHybrids[name] ?? {};
    },
  },
  callback: (f) => ({ f }),
  getHostComponent: (name) => name,
}));
jest.mock('react-native-vision-camera-worklets', () => ({
  provider: {
    createAsyncRunner: jest.fn(),
    createRuntimeForThread: () => ({
      setOnFrameCallback: (output, onFrame) =>
        Object.assign(output, { onFrame }),
    }),
  },
}));
jest.mock('expo-asset', () => ({
  Asset: class Asset {
    static fromModule = (file) => Object.assign(new Asset(), { file });

    async downloadAsync() {
      return Object.assign(
        this,
        { downloaded: true },
        await mockNative.download(this.file),
      );
    }
  },
}));
jest.mock('../../../../assets/models/detector.tflite', () => 'detector');
jest.mock('../../../../assets/models/trunk.tflite', () => 'trunk');
jest.mock('../../../../assets/models/eyes.tflite', () => 'eyes');

const subscription = { remove: () => undefined };

const session = {
  configure: (connections) => mockNative.configure(connections),
  start: async () => void (mockNative.running = true),
  stop: async () => void (mockNative.running = false),
  addOnErrorListener(listener) {
    mockNative.breakSession = (error) => {
      mockNative.running = false;
      listener(error);
    };
    return subscription;
  },
};

const mockHybrids = {
  CameraFactory: {
    get cameraPermissionStatus() {
      return mockNative.permission;
    },
    requestCameraPermission: () => mockNative.requestPermission(),
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: () => subscription,
    }),
    createCameraSession: async () => session,
    createOrientationManager: () => ({
      startOrientationUpdates(listener) {
        mockNative.turnPhone = (orientation) =>
          listener((this.currentOrientation = orientation));
      },
      stopOrientationUpdates: jest.fn(),
    }),
    createPreviewOutput: () => ({}),
    createFrameOutput: (options) =>
      (mockNative.output = {
        options,
        // A hybrid object's properties are accessors, which JSON does not see.
        toJSON: () => ({}),
        setOnFrameDroppedCallback: jest.fn(),
      }),
  },
  AssetLoader: { loadAsset: async (url) => url },
  TfliteModule: {
    createModel: (url, delegates) => mockNative.createModel(url, delegates),
  },
  FaceDetectorFactory: {
    createFaceDetector: (options) => mockNative.createFaceDetector(options),
  },
};

const freshNative = () => ({
  permission: 'authorized',
  running: false,
  output: null,
  requestPermission: jest.fn(async () => true),
  configure: jest.fn(async () => [{ dispose: jest.fn() }]),
  download: jest.fn(async (file) => ({
    localUri: `file:///cache/${file}.tflite`,
  })),
  createModel: jest.fn(() => ({
    runSync: (inputs) => mockNative.runModel(inputs),
  })),
  /** BlazeFace's boxes and scores for a picture with no face. */
  runModel: jest.fn(() => [
    new Float32Array(896 * 16).buffer,
    new Float32Array(896).fill(-9).buffer,
  ]),
  createFaceDetector: jest.fn(() => ({
    detectFaces: (frame) => mockNative.detectFaces(frame),
  })),
  detectFaces: jest.fn(() => []),
});

const mockNative = freshNative();
beforeEach(() => void Object.assign(mockNative, freshNative()));

export { mockNative as native };
