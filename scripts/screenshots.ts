// Takes the README's pictures, of the drawn driver and the sample drives.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { openBrowser } from './dev/browser';
import { runCommand } from './runCommand';

const FOLDER = join(__dirname, '../docs/screenshots');
/** Long enough for a toggle to finish sliding. */
const SETTLE_MS = 400;

runCommand(async () => {
  const browser = await openBrowser();
  const { page, app, panel } = await browser.newPhone({
    colorScheme: 'dark',
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    // The alert then holds its red, and does not flash.
    reducedMotion: 'reduce',
  });

  async function shoot(name: string): Promise<void> {
    await page.clock.runFor(SETTLE_MS);
    // The drawn driver may be in the middle of a blink.
    while (await app.role('group', /eye: Closed/).count())
      await page.clock.runFor(SETTLE_MS);
    const picture = await page.screenshot({
      style: '#workbench { display: none }',
    });
    await sharp(picture)
      .png({ palette: true })
      .toFile(join(FOLDER, `${name}.png`));
    console.log(`Wrote docs/screenshots/${name}.png`);
  }

  mkdirSync(FOLDER, { recursive: true });
  await page.clock.install({ time: '2027-05-20T22:30' });
  await app.launch();
  await panel.loadSampleDrives('A month');

  await app.tap('Settings');
  await app.role('switch', /^SMS escalation/).click();
  await app.addContact('Home', '202 555 0142');
  await app.addContact('Dispatch', '202 555 0187');
  await app.tap('Done');
  await page.clock.pauseAt('2027-05-20T22:40');
  await app.tap('Settings');
  await shoot('settings');
  await app.tap('Done');

  await app.setSensitivity('Auto');
  await shoot('home');
  await app.tap(/^Auto/);
  await shoot('auto');
  await app.tap('Back to Home');

  await app.tap(/^History/);
  await shoot('history');
  await app
    .button(/3\salerts/)
    .first()
    .click();
  await shoot('summary');
  await app.tap('Done');

  await page.clock.resume();
  await app.startDrive();
  await panel.skip('1 h', '6 min', '6 min', '10 s');
  await shoot('drive');
  await app.fallAsleep();
  await shoot('alert');

  await browser.close();
});
