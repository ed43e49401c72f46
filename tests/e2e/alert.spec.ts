import { expect, test } from './support/fixtures';
import { holdClock } from './support/heldClock';

test('check 2: eyes closed for 2.2 s go from pixels to a playing alarm', async ({
  app,
  page,
  panel,
}) => {
  const clock = await holdClock(page, app.launch);
  await expect(app.text('Medium · 2.0 s')).toBeVisible();
  await app.tap('Start drive');
  await clock.runUntil(app.text('Watching'));
  await clock.run(3000);

  await page.keyboard.down('c');
  await clock.run(1500);
  await expect(app.role('group', 'Left eye: Closed')).toBeVisible();
  await expect(app.role('group', 'Right eye: Closed')).toBeVisible();
  await expect(panel.speaker).toHaveText('Silent');

  await clock.run(700);
  await expect(app.heading('Wake up')).toBeVisible();
  await expect(panel.speaker).toHaveText('Alarm');
  await expect(panel.vibration).toHaveText('Vibrating');

  await page.keyboard.up('c');
  await clock.run(2000);
  await expect(page.locator('#alarm-sound')).toHaveJSProperty('loop', true);
  await expect(page.locator('#alarm-sound')).toHaveJSProperty('paused', false);

  await app.wakeUp();
  await expect(app.role('group', 'Alerts: 1')).toBeVisible();
  await expect(panel.speaker).toHaveText('Silent');
  await expect(panel.vibration).toHaveText('Still');
});

test('check 4: two minutes of normal blinks on High raise no alert', async ({
  app,
  page,
}) => {
  test.slow();
  const clock = await holdClock(page, async () => {
    await app.launch();
    await app.setSensitivity('High');
  });
  await app.tap('Start drive');
  await clock.runUntil(app.text('Watching'));
  await expect(app.text('High · 1.2 s')).toBeVisible();

  const blinks = await app.role('group', /^Left eye/).evaluateHandle((eye) => {
    const seen = { count: 0 };
    new MutationObserver(() => {
      if (eye.ariaLabel.endsWith('Closed')) seen.count += 1;
    }).observe(eye, { attributeFilter: ['aria-label'] });
    return seen;
  });
  await clock.run(120_000);

  await expect(app.role('group', /^Elapsed: 2:0/)).toBeVisible();
  await expect(app.role('group', 'Alerts: 0')).toBeVisible();
  expect((await blinks.jsonValue()).count).toBeGreaterThan(15);
});

test('a head that drops out of view rings until the face is back', async ({
  app,
  page,
  panel,
}) => {
  const clock = await holdClock(page, app.launch);
  await app.tap('Start drive');
  await clock.runUntil(app.text('Watching'));

  await page.keyboard.down('c');
  await clock.run(1000);
  await panel.choose('Fault', 'No face');
  await page.keyboard.up('c');
  await clock.run(2000);
  await expect(app.text('Head up')).toBeVisible();
  await expect(panel.speaker).toHaveText('Chime');

  await panel.choose('Fault', 'None');
  await clock.runUntil(app.text('Watching'));
  await expect(panel.speaker).toHaveText('Silent');
  await expect(app.role('group', 'Alerts: 0')).toBeVisible();
});
