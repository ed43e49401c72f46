import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import sharp from 'sharp';
import type { GreyFrame } from '~/vision/types';

export const FRAME_MS = 100;
const LONG_SIDE = 640;
const PHOTO = /\.(jpe?g|png|webp|tiff?|avif)$/i;
const PGM_HEADER = /^P5\n(\d+) (\d+)\n255\n/;

function upright(bytes: Buffer, width: number, height: number): GreyFrame {
  const pixels = new Uint8Array(bytes);
  return { pixels, width, height, stride: width, rotation: 0, mirrored: false };
}

// Whether ffmpeg heeds a photo's EXIF orientation depends on its version.
async function decodePhoto(path: string): Promise<GreyFrame> {
  try {
    const { data, info } = await sharp(path)
      .autoOrient()
      .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten()
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return upright(data, info.width, info.height);
  } catch (cause) {
    throw new Error(`${path} is damaged or is not a photo.`, { cause });
  }
}

/** Splits a stream of PGM pictures, each of which states its own size. */
async function* splitPictures(
  stream: AsyncIterable<Buffer>,
): AsyncGenerator<GreyFrame> {
  let pending = Buffer.alloc(0);
  for await (const chunk of stream) {
    pending = Buffer.concat([pending, chunk]);
    let header;
    while ((header = PGM_HEADER.exec(pending.toString('latin1', 0, 32)))) {
      const [width, height] = [Number(header[1]), Number(header[2])];
      const end = header[0].length + width * height;
      if (pending.length < end) break;
      yield upright(pending.subarray(header[0].length, end), width, height);
      pending = pending.subarray(end);
    }
  }
}

async function* decodeVideo(path: string): AsyncGenerator<GreyFrame> {
  const fit = `scale='min(${LONG_SIDE},iw)':'min(${LONG_SIDE},ih)':force_original_aspect_ratio=decrease`;
  const ffmpeg = spawn(
    'ffmpeg',
    [
      // An absolute path is never taken for an option or a URL.
      ['-xerror', '-i', resolve(path)],
      ['-vf', `fps=${1000 / FRAME_MS}:eof_action=pass,${fit}`],
      ['-pix_fmt', 'gray', '-c:v', 'pgm', '-f', 'image2pipe', '-'],
    ].flat(),
    { stdio: ['ignore', 'pipe', 'ignore'] },
  );
  try {
    await once(ffmpeg, 'spawn');
  } catch (cause) {
    throw new Error('Reading a video needs ffmpeg, which is not on the PATH.', {
      cause,
    });
  }
  const closed = once(ffmpeg, 'close');
  try {
    yield* splitPictures(ffmpeg.stdout);
    const [status] = await closed;
    if (status !== 0) throw new Error(`${path} is damaged or is not a video.`);
  } finally {
    ffmpeg.kill();
  }
}

export function requireFile(path: string): void {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found) throw new Error(`${path} does not exist.`);
  if (!found.isFile()) throw new Error(`${path} is not a file.`);
}

/** A photo, or a video at 10 fps, upright and at most 640 pixels long. */
export async function* decodeFrames(path: string): AsyncGenerator<GreyFrame> {
  if (PHOTO.test(path)) yield decodePhoto(path);
  else yield* decodeVideo(path);
}
