import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { drawnClip } from './support/drawnClip';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  async launchOptions({ launchOptions }, provide, { project, workerIndex }) {
    const clip = join(project.outputDir, `webcam-${workerIndex}.y4m`);
    mkdirSync(project.outputDir, { recursive: true });
    writeFileSync(
      clip,
      drawnClip([
        [1, 3],
        [0, 4],
      ]),
    );
    await provide({
      ...launchOptions,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${clip}`,
      ],
    });
    rmSync(clip);
  },
});

test.beforeEach(({ page }) => page.goto('/'));

test('eyes that close at the webcam sound the alarm', async ({
  app,
  panel,
}) => {
  await app.tap('Allow camera');
  await app.startDrive();
  await expect(panel.speaker).toHaveText('Alarm');
  await expect(app.heading('Wake up')).toBeVisible();
});

test('the last picture of an unplugged webcam does not pass for watching', async ({
  app,
  page,
}) => {
  await app.tap('Allow camera');
  await app.startDrive();
  await page
    .locator('video')
    .evaluate((video) => video.srcObject.getTracks()[0].stop());
  await expect(app.text('Not watching').first()).toBeVisible();
});

test('a video file stands in for the camera, and any other file is refused', async ({
  app,
  page,
  panel,
}) => {
  const recording = await page.evaluate(async () => {
    const webcam = await navigator.mediaDevices.getUserMedia({ video: true });
    const recorder = new MediaRecorder(webcam);
    const parts: Blob[] = [];
    recorder.ondataavailable = ({ data }) => {
      if (parts.push(data) === 4) recorder.stop();
    };
    recorder.start(250);
    await new Promise((stopped) => (recorder.onstop = stopped));
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  const choose = (name, buffer) =>
    panel.root
      .getByLabel('Video to play')
      .setInputFiles({ name, buffer, mimeType: 'video/webm' });
  await panel.choose('Source', 'Video file');

  await choose('notes.webm', Buffer.from('no video'));
  await expect(panel.root.getByRole('alert')).toHaveText(
    'This browser cannot play notes.webm.',
  );

  await choose('drive.webm', Buffer.from(recording));
  await expect(panel.root).toContainText('drive.webm plays in a loop');
  await page.reload();
  await app.tap('Allow camera');
  await app.startDrive();
  await expect(page.locator('video')).toHaveAttribute('src', /^blob:/);
});
