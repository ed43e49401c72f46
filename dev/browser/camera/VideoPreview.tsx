import { useCallback, type CSSProperties } from 'react';
import { useStore } from 'zustand';

import { createFrameGrabber } from '../../vision/greyFrames';
import { cameraControls, DARKNESS, type Capture, type Fault } from './controls';

/** Connects a video element to a picture, until `signal` aborts. */
export type Feed = (
  video: HTMLVideoElement,
  signal: AbortSignal,
) => Promise<void>;

// Each fault as the viewer sees it and as the models do.
const SPOILERS: Partial<
  Record<Fault, { filter: string; spoil(grey: number): number }>
> = {
  face_gone: { filter: 'contrast(0)', spoil: () => 128 },
  dark: { filter: `brightness(${DARKNESS})`, spoil: (grey) => grey * DARKNESS },
};

/** A stopped video keeps its last picture, which must not pass for a new one. */
function isLive({ paused, readyState, srcObject }: HTMLVideoElement): boolean {
  const tracks = srcObject instanceof MediaStream ? srcObject.getTracks() : [];
  return (
    !paused &&
    readyState >= HTMLMediaElement.HAVE_CURRENT_DATA &&
    tracks.every((track) => track.readyState === 'live' && !track.muted)
  );
}

function captureFrom(video: HTMLVideoElement): Capture {
  const grab = createFrameGrabber();
  return () => {
    if (!isLive(video)) return null;
    const frame = grab(video, video.videoWidth, video.videoHeight);
    const spoiler = SPOILERS[cameraControls.getState().fault];
    return spoiler
      ? { ...frame, pixels: frame.pixels.map(spoiler.spoil) }
      : frame;
  };
}

export function VideoPreview({
  feed,
  style,
}: {
  feed: Feed;
  style: CSSProperties;
}) {
  const filter = useStore(
    cameraControls,
    ({ fault }) => SPOILERS[fault]?.filter,
  );
  const connect = useCallback(
    (video: HTMLVideoElement) => {
      const mounted = new AbortController();
      void feed(video, mounted.signal);
      return () => {
        mounted.abort();
        cameraControls.setState({ capture: null });
      };
    },
    [feed],
  );

  return (
    <video
      ref={connect}
      style={{ ...style, filter }}
      onPlaying={({ currentTarget }) =>
        cameraControls.setState({ capture: captureFrom(currentTarget) })
      }
      autoPlay
      loop
      muted
      playsInline
      aria-hidden
    />
  );
}
