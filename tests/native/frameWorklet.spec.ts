import { detectFaces } from '~/services/platform/camera/detectFaces';

import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { loadNodeModels } from '../../dev/vision/nodeModels';
import { record, startCameraThread } from './support/cameraThread';
import { cameraFrame, mlKitFace } from './support/frames';

const OPEN = drawDriver();
const SHUT = drawDriver({ lidOpen: 0 });
const EMPTY_SEAT = drawDriver({ present: false });
const CLOSURE = [OPEN, OPEN, SHUT, SHUT, OPEN];
const CLOSURE_READ = ['open', 'open', 'closed', 'closed', 'open'];

const film = (pictures, mount) =>
  pictures.map((picture) => cameraFrame(picture, mount));

function stateOf({ leftOpen, rightOpen }) {
  if (leftOpen === null || rightOpen === null) return 'unseen';
  if (Math.max(leftOpen, rightOpen) < 0.3) return 'closed';
  return Math.min(leftOpen, rightOpen) >= 0.5 ? 'open' : 'unsure';
}

function expectSoundRun({ samples, errors, undisposed }, expected) {
  expect(errors).toEqual([]);
  expect(samples).toEqual(expected);
  expect({ undisposed }).toEqual({ undisposed: 0 });
}

async function watch(frames, platform) {
  const expected = await record(frames, platform);
  const run = startCameraThread(platform)(frames);
  expectSoundRun(run, expected);
  return { ...run, states: run.samples.map(stateOf) };
}

describe('on iOS', () => {
  it.each(['up', 'left', 'down', 'right'])(
    'reads a closure from padded frames whose top is %s',
    async (orientation) => {
      const [upright] = await record(film([OPEN]));
      const { samples, states, runs } = await watch(
        film(CLOSURE, { orientation, mirrorImage: true }),
      );
      expect(states).toEqual(CLOSURE_READ);
      expect(samples[0].leftOpen).toBeCloseTo(upright.leftOpen);
      expect(runs.filter((model) => model === 'detector')).toHaveLength(1);
    },
  );

  it('reaches no function without the directive when the picture is hard', async () => {
    const looks = [
      { passenger: {} },
      { laugh: 1 },
      { yawn: 1, lidOpen: 0 },
      { light: 0.15 },
      { light: 0 },
      { size: 0.3 },
      { x: 0.95 },
    ];
    const pictures = looks
      .map(drawDriver)
      .flatMap((picture) => Array(6).fill(picture));
    const { states } = await watch(film([...pictures, EMPTY_SEAT]));
    expect(states).toEqual(
      expect.arrayContaining(['open', 'closed', 'unseen']),
    );
  });

  it('starts each drive with a fresh pipeline on the same runtime', async () => {
    const expected = await record(film(CLOSURE));
    const drive = startCameraThread();
    const [first, second] = [drive(film(CLOSURE)), drive(film(CLOSURE))];
    expectSoundRun(second, expected);
    expect(second.runs).toEqual(first.runs);
  });
});

describe('on Android', () => {
  const withFaces = (faceIn) =>
    CLOSURE.map((picture) => ({
      ...cameraFrame(picture, { orientation: 'right' }),
      faces: [mlKitFace(faceIn(picture))],
    }));
  const probability = (open) => ({
    leftEyeOpenProbability: open,
    rightEyeOpenProbability: open,
  });

  it("takes ML Kit's probabilities as the sample", async () => {
    const frames = withFaces((picture) =>
      probability(picture === SHUT ? 0.02 : 0.98),
    );
    expect((await watch(frames, 'android')).states).toEqual(CLOSURE_READ);
  });

  it.each([
    ['no probability', probability(undefined)],
    ['no eye landmarks', { landmarks: {} }],
    ['a turned head', { yawAngle: 30 }],
  ])('reads the lids itself when ML Kit gives %s', async (_, changes) => {
    expect(
      (
        await watch(
          withFaces(() => changes),
          'android',
        )
      ).states,
    ).toEqual(CLOSURE_READ);
  });

  it("finds the driver's own left eye, whichever left ML Kit means", () => {
    const [near, far] = [
      { x: 200, y: 270 },
      { x: 280, y: 270 },
    ];
    const faces = [
      mlKitFace({
        landmarks: { LEFT_EYE: near, RIGHT_EYE: far },
        rightEyeOpenProbability: 0,
      }),
      mlKitFace({
        landmarks: { LEFT_EYE: far, RIGHT_EYE: near },
        leftEyeOpenProbability: 0,
      }),
    ];
    const wink = { leftEye: far, leftOpen: 0, rightEye: near, rightOpen: 0.99 };
    expect(detectFaces({ detectFaces: () => faces }, {})).toMatchObject([
      wink,
      wink,
    ]);
  });
});

it.each([7, 10, 15, 20, 24, 30, 60])(
  'reads up to ten frames a second of an uneven %i',
  (fps) => {
    // Each frame that is read throws, which also shows that a failure is forwarded.
    const frames = Array.from({ length: 10 * fps }, () => ({
      dispose: jest.fn(),
    }));
    const { errors, undisposed } = startCameraThread()(
      frames,
      (index) => 5_000 + (1000 * index) / fps + 8 * Math.sin(index),
    );
    expect(
      Math.abs(errors.length - 10 * Math.min(fps, 10)),
    ).toBeLessThanOrEqual(1);
    expect(undisposed).toBe(0);
  },
);

it('has models whose outputs differ in name, by which fast-tflite keeps them apart', async () => {
  for (const model of Object.values(await loadNodeModels())) {
    const names = model.getOutputDetails().map(({ name }) => name);
    expect([...new Set(names.filter(Boolean))]).toEqual(names);
  }
});

describe('this check fails on', () => {
  it.each([
    [
      'a missing directive',
      /(function greyFrameOf[^]*?)'worklet';/,
      '$1',
      /greyFrameOf.* is not a worklet/,
    ],
    [
      'state lost between frames',
      'watch.pipeline',
      'createPipeline()',
      /not recorded/,
    ],
    ['an undisposed frame', 'frame.dispose();', '', /undisposed/],
  ])('%s', async (_, sound, faulty, complaint) => {
    const expected = await record(film(CLOSURE));
    const drive = startCameraThread('ios', (source) =>
      source.replace(sound, faulty),
    );
    expect(() => expectSoundRun(drive(film(CLOSURE)), expected)).toThrow(
      complaint,
    );
  });
});
