import { act, render } from '@testing-library/react-native';

import { drawDriver } from '../../../dev/drawnDriver/drawDriver';
import { cameraFrame } from '../../native/support/frames';
import { native } from './support/camera';
import { isAndroid, moveApp, pass, settle } from './support/phone';

import { createCamera } from '~/services/platform/camera/camera';
import { createRelay } from '~/services/platform/camera/relay';
import { createClock } from '~/services/platform/clock/clock';

const EMPTY_SEAT = drawDriver({ present: false, width: 48, height: 64 });

const newListener = () => ({ onSample: jest.fn(), onFatal: jest.fn() });

async function startEyes(camera) {
  const listener = newListener();
  let cancel;
  await act(async () => {
    cancel = camera.eyes.start(listener);
    await settle();
  });
  return { ...listener, cancel: () => act(cancel) };
}

async function drive() {
  const camera = createCamera(createClock());
  const screen = render(<camera.Preview />);
  return { camera, screen, ...(await startEyes(camera)) };
}

async function film(count) {
  for (let i = 0; i < count; i++) {
    const frame = cameraFrame(EMPTY_SEAT);
    native.output.onFrame(frame);
    expect(frame.dispose).toHaveBeenCalledTimes(1);
    await pass(100);
  }
}

it.each(['authorized', 'denied', 'restricted', 'not-determined'])(
  'reads a permission that is %s',
  async (status) => {
    const granted = status === 'authorized';
    const { permission } = createCamera(createClock());
    native.permission = status;
    native.requestPermission.mockResolvedValue(granted);

    expect(await permission.isGranted()).toBe(granted);
    expect(native.requestPermission).not.toHaveBeenCalled();
    expect(await permission.request()).toBe(granted);
  },
);

describe('the session', () => {
  it('asks the front camera for small, slow YUV frames, once for the whole drive', async () => {
    const { camera, screen } = await drive();
    await film(5);
    screen.rerender(<camera.Preview />);
    await act(settle);

    expect(native.configure).toHaveBeenCalledTimes(1);
    const [{ input, constraints, outputs }] = native.configure.mock.calls[0][0];
    expect(input).toBe('front');
    expect(constraints.slice(0, 2)).toEqual([
      { resolutionBias: native.output },
      { fps: 10 },
    ]);
    expect(outputs).toContainEqual({ output: native.output, mirrorMode: 'on' });
    expect(native.output.options).toMatchObject({
      pixelFormat: 'yuv',
      targetResolution: { width: 480, height: 640 },
      enablePhysicalBufferRotation: !isAndroid,
    });
  });

  it('runs under a sheet, rests in the background and ends with the screen', async () => {
    const { screen } = await drive();
    for (const state of ['inactive', 'background', 'active']) {
      await act(async () => moveApp(state));
      expect(native.running).toBe(state !== 'background');
    }
    screen.unmount();
    expect(native.running).toBe(false);
  });

  it('turns the frames with the mount, but not for a pothole', async () => {
    await drive();
    for (const [orientation, ms] of [
      ['left', 1_000],
      ['down', 400],
      ['left', 1_000],
    ]) {
      act(() => native.turnPhone(orientation));
      await pass(ms);
      expect(native.output.outputOrientation).toBe('left');
    }
    expect(native.configure).toHaveBeenCalledTimes(1);
  });

  it('starts again after an error, which does not end the drive', async () => {
    const { onFatal } = await drive();
    act(() => native.breakSession(new Error('Media services were reset')));
    await act(() => pass(1_000));
    expect(native.running).toBe(true);
    expect(onFatal).not.toHaveBeenCalled();
  });
});

describe('the eye source', () => {
  it('loads the models from files, and ML Kit only on Android, once for all drives', async () => {
    const { camera, cancel } = await drive();
    cancel();
    await startEyes(camera);

    expect(native.createModel.mock.calls).toEqual(
      ['detector', 'trunk', 'eyes'].map((name) => [
        `file:///cache/${name}.tflite`,
        [],
      ]),
    );
    expect(native.createFaceDetector.mock.calls).toEqual(
      isAndroid ? [[{ runClassifications: true, runLandmarks: true }]] : [],
    );
  });

  it("gives a drive's samples to that drive alone", async () => {
    const first = await drive();
    await film(2);
    const lateWorklet = native.output.onFrame;
    first.cancel();
    expect(native.output.onFrame).toBeUndefined();

    const second = await startEyes(first.camera);
    lateWorklet(cameraFrame(EMPTY_SEAT));
    first.cancel();
    await film(3);
    expect(first.onSample).toHaveBeenCalledTimes(2);
    expect(second.onSample).toHaveBeenCalledTimes(3);
  });

  it('reads nothing for a drive that ended while the models loaded', async () => {
    const camera = createCamera(createClock());
    render(<camera.Preview />);
    act(() => camera.eyes.start(newListener())());
    await act(settle);
    expect(native.output.onFrame).toBeUndefined();
  });

  const fail = () => {
    throw new Error('Broken');
  };

  it.each([
    [
      'cannot be copied',
      () => native.download.mockRejectedValueOnce(new Error('Disk full')),
    ],
    [
      'has no file',
      () => native.download.mockResolvedValueOnce({ localUri: null }),
    ],
    [
      'is refused',
      () =>
        (isAndroid
          ? native.createFaceDetector
          : native.createModel
        ).mockImplementationOnce(fail),
    ],
  ])(
    'is fatal when a model %s, and tries again on the next drive',
    async (_, arrange) => {
      arrange();
      const first = await drive();
      expect(first.onFatal).toHaveBeenCalledTimes(1);

      first.cancel();
      const second = await startEyes(first.camera);
      await film(1);
      expect(second.onSample).toHaveBeenCalledTimes(1);
    },
  );

  it('rides out a detector that throws for a moment, but not one that keeps throwing', async () => {
    const detector = isAndroid ? native.detectFaces : native.runModel;
    const working = detector.getMockImplementation();
    const { onFatal } = await drive();
    for (const behaviour of [fail, working, fail, working]) {
      detector.mockImplementation(behaviour);
      await film(20);
    }
    expect(onFatal).not.toHaveBeenCalled();

    detector.mockImplementation(fail);
    await film(90);
    expect(onFatal).toHaveBeenCalledTimes(1);
  });
});

describe("a sample's time", () => {
  const DAY_MS = 86_400_000;

  /** Each delivery is [the worklet clock's reading, when the sample arrives]. */
  async function timesOf(deliveries) {
    const listener = newListener();
    const clock = createClock();
    const relay = createRelay(listener, clock);
    const start = clock.monotonicMs();
    for (const [t, arrivesAt] of deliveries) {
      await pass(start + arrivesAt - clock.monotonicMs());
      relay.onSample({ t });
    }
    return listener.onSample.mock.calls.map(([sample]) => sample.t - start);
  }

  it("is on the app's clock and keeps its spacing when a busy thread delays samples", async () => {
    const arrivals = [0, 450, 450, 450];
    const deliveries = arrivals.map((arrivesAt, i) => [
      DAY_MS + 100 * i,
      arrivesAt,
    ]);
    expect(await timesOf(deliveries)).toEqual([0, 100, 200, 300]);
  });

  it('is never in the future, even after a sleep that only the worklet counted', async () => {
    const deliveries = [0, 100, 200].map((at) => [at && DAY_MS + at, at]);
    expect(await timesOf(deliveries)).toEqual([0, 100, 200]);
  });
});
