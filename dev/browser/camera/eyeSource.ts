import type { EyeSample } from '~/domain/eyeSample';
import type { Clock, EyeListener, EyeSource } from '~/services/types';
import { createFrameReader } from '../../vision/frameReader';
import { restedLids } from './blinking';
import { cameraControls, type Fault } from './controls';
import { browserModels } from './models';

export const FRAME_MS = 100;

function imagine(t: number, fault: Fault): EyeSample {
  if (fault === 'none') {
    const open = restedLids(t);
    return { t, leftOpen: open, rightOpen: open, faceFound: true };
  }
  const reason = fault === 'dark' ? 'too_dark' : undefined;
  return { t, leftOpen: null, rightOpen: null, faceFound: false, reason };
}

/** For the benchmark and the browser's profiler. */
function markLatestReading(): void {
  performance.clearMarks('reading');
  performance.mark('reading');
}

/** Runs the real models on whatever the preview shows, ten times a second. */
export function createBrowserEyes(clock: Clock, inForeground: () => boolean) {
  let watcher: EyeListener | null = null;
  let latestMs = 0;

  function framesFlow(): boolean {
    const { capture, fault } = cameraControls.getState();
    return inForeground() && capture !== null && fault !== 'stall';
  }

  function deliver(sample: EyeSample): void {
    // A skip can overtake a frame that is still being read.
    if (sample.t < latestMs) return;
    latestMs = sample.t;
    watcher?.onSample(sample);
  }

  const eyes: EyeSource = {
    start(listener) {
      watcher = listener;
      let read: ReturnType<typeof createFrameReader> | null = null;
      let busy = false;

      async function readFrame(): Promise<EyeSample | null> {
        const { fault, capture } = cameraControls.getState();
        if (fault === 'fatal')
          throw new Error('The dev panel broke the camera.');
        const t = clock.monotonicMs();
        const frame = framesFlow() && capture?.(t);
        return frame && read ? read(frame, t) : null;
      }

      function fail(error: unknown): void {
        console.info('The camera failed.', error);
        clearInterval(ticker);
        cameraControls.setState({ reading: null });
        if (watcher === listener) listener.onFatal();
      }

      const ticker = setInterval(() => {
        if (busy) return;
        busy = true;
        readFrame().then((reading) => {
          busy = false;
          if (watcher !== listener) return;
          markLatestReading();
          cameraControls.setState({ reading });
          if (reading) deliver(reading);
        }, fail);
      }, FRAME_MS);
      browserModels().then(
        (models) => (read = createFrameReader(models)),
        fail,
      );

      return () => {
        clearInterval(ticker);
        if (watcher === listener) watcher = null;
        cameraControls.setState({ reading: null });
      };
    },
  };

  return {
    ...eyes,
    /** One frame of skipped time, which passes too fast for the models. */
    imagineFrame(): void {
      if (framesFlow())
        deliver(imagine(clock.monotonicMs(), cameraControls.getState().fault));
    },
  };
}
