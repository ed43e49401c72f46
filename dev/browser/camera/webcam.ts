import { confirm } from '../sheets';
import { cameraControls } from './controls';
import type { Feed } from './VideoPreview';

export const ABOUT_DRAWN_DRIVER =
  'The drawn driver is an illustration that goes through the same models as a real face. During a drive, tap “Close eyes” or hold the C key to set off the alarm.';

async function offerDrawnDriver(error: unknown): Promise<void> {
  const missing = error instanceof Error && error.name === 'NotFoundError';
  const accepted = await confirm(
    {
      title: missing ? 'No webcam found' : 'The webcam did not open',
      body: ABOUT_DRAWN_DRIVER,
    },
    'Use the drawn driver',
  );
  if (accepted) cameraControls.setState({ source: 'drawn' });
}

/** Null if there is no webcam to be had, once the drawn driver has been offered. */
async function openWebcam(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'user', width: 640 },
    });
  } catch (error) {
    await offerDrawnDriver(error);
    return null;
  }
}

function close(stream: MediaStream | null): void {
  stream?.getTracks().forEach((track) => track.stop());
}

/** Gets the browser's own prompt out of the way before the first drive. */
export async function hasPicture(): Promise<boolean> {
  const usesWebcam = () => cameraControls.getState().source === 'webcam';
  const stream = usesWebcam() ? await openWebcam() : null;
  close(stream);
  return stream !== null || !usesWebcam();
}

export const feedWebcam: Feed = async (video, signal) => {
  const stream = await openWebcam();
  if (signal.aborted) return close(stream);
  video.srcObject = stream;
  signal.onabort = () => close(stream);
};
