import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { AxeBuilder } from '@axe-core/playwright';

import { test as base, expect } from './support/fixtures';

const test = base.extend({
  devServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const dev = spawn(
        process.execPath,
        ['--import', 'tsx', 'scripts/dev.ts', '--port', '0'],
        { stdio: ['ignore', 'pipe', 'inherit'] },
      );
      const address = new Promise((resolve, reject) => {
        dev.on('exit', () => reject(new Error('The dev server stopped.')));
        createInterface(dev.stdout).on('line', (line) => {
          const running = /is running at (\S+)/.exec(line);
          if (running) resolve(running[1]);
        });
      });
      await provide(await address);
      dev.kill();
    },
    { timeout: 600_000 },
  ],
});

test('a newcomer with no webcam gets from `npm run dev` to an alert in a phone-sized window', async ({
  app,
  devServer,
  page,
  panel,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(devServer);
  await app.tap('Allow camera');
  await expect(page.getByRole('dialog')).toContainText('the same models');
  await page.getByRole('button', { name: 'Use the drawn driver' }).click();

  await app.startDrive();
  await page.getByRole('button', { name: 'Close eyes' }).click();
  await expect(panel.speaker).toHaveText('Alarm');
  await app.wakeUp();
  await panel.skip('6 min');
  await app.endDrive();
  await expect(app.role('group', 'Alerts: 1')).toBeVisible();
  await expect(app.text('Counted for Auto')).toBeVisible();
});

test('on a wide window the app and its dialogs keep to the size of a phone', async ({
  app,
  panel,
}) => {
  await app.launch();
  await panel.choose('Size', '320 × 568');
  const phone = await app.role('main').boundingBox();
  expect(phone).toMatchObject({ width: 320, height: 568 });

  await app.tap('Settings');
  await app.tap('Delete all data');
  expect(await app.role('dialog').boundingBox()).toEqual(phone);
});

test('5,000 sample drives fit in the browser', async ({ app, panel }) => {
  await app.launch();
  await panel.loadSampleDrives('5,000 drives');
  await app.tap(/^History/);
  await expect(app.text(/^5,?000\sdrives\s·/)).toBeVisible();
});

test('the page opens with everything in localStorage cut short', async ({
  app,
  page,
  panel,
}) => {
  await app.launch();
  await panel.loadSampleDrives('A month');
  await page.evaluate(() => {
    for (const [key, value] of Object.entries(localStorage))
      localStorage.setItem(key, value.slice(0, value.length / 2));
  });
  await page.reload();
  await expect(app.text("A saved record couldn't be read")).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing wrong with the ${colorScheme} panel`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await app.launch();
    for (const width of [1000, 390]) {
      await page.setViewportSize({ width, height: 844 });
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations).toEqual([]);
    }
  });
}
