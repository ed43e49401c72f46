import { cameraControls } from './controls';
import type { Feed } from './VideoPreview';

// The browser's cache keeps the file across a reload. Nothing is uploaded.
const CACHE = 'panel';
const ENTRY = '/chosen-video';

function canPlay(file: File): Promise<boolean> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(file);
  return new Promise<boolean>((resolve) => {
    video.onloadedmetadata = () => resolve(video.videoWidth > 0);
    video.onerror = () => resolve(false);
  });
}

export async function chooseVideoFile(file: File): Promise<void> {
  if (!(await canPlay(file)))
    throw new Error(`This browser cannot play ${file.name}.`);
  await (await caches.open(CACHE)).put(ENTRY, new Response(file));
  cameraControls.setState({ videoName: file.name });
}

export const feedVideoFile: Feed = async (video, signal) => {
  const file = await (await caches.match(ENTRY))?.blob();
  if (!file || signal.aborted) return;
  video.src = URL.createObjectURL(file);
  signal.onabort = () => URL.revokeObjectURL(video.src);
};
