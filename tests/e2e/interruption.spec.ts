import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.startDrive();
});

test('a reload mid-drive shows the trip as interrupted, with its alerts', async ({
  app,
  page,
}) => {
  await app.dozeAndWake();
  await app.fallAsleep();
  await page.reload();

  await expect(app.text('Your last drive was interrupted')).toBeVisible();
  await app.tap('See the summary');
  await expect(app.text('Drive interrupted')).toBeVisible();
  await expect(app.role('group', 'Alerts: 2')).toBeVisible();
});

for (const [what, row, away, back] of [
  ['a stalled camera', 'Fault', 'Stall', 'None'],
  ['time in the background', 'App is in', 'Background', 'Foreground'],
]) {
  test(`${what} shows "Not watching", and watching resumes by itself`, async ({
    app,
    panel,
  }) => {
    await panel.choose(row, away);
    await panel.skip('1 min');
    await expect(app.text(/resumes when it is back/)).toBeVisible();
    await expect(app.text('Not watching').first()).toBeVisible();
    await expect(app.text('Watching')).toBeHidden();
    await expect(panel.root).toContainText('Last: falling tone');

    await panel.choose(row, back);
    await expect(app.text('Watching')).toBeVisible();
    await app.endDrive();
    await app.tap('Done');
    await expect(app.text('2 drives')).toBeVisible();
  });
}

test('a fatal camera error lets the alarm ring on, then offers a new drive', async ({
  app,
  panel,
}) => {
  await app.fallAsleep();
  await panel.choose('Fault', 'Fatal');
  await expect(panel.models).toHaveText('Idle');
  await expect(panel.speaker).toHaveText('Alarm');

  await app.wakeUp();
  await expect(app.text(/An error stopped the camera/)).toBeVisible();
  await panel.choose('Fault', 'None');
  await app.tap('Start drive');
  await expect(app.text('Watching')).toBeVisible();
});
