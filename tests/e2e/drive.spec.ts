import { expect, test } from './support/fixtures';
import { holdClock } from './support/heldClock';

test('Drive says "Watching" only once it has read the eyes', async ({
  app,
  page,
  panel,
}) => {
  const clock = await holdClock(page, app.launch);
  await panel.choose('Fault', 'Stall');
  await app.tap('Start drive');
  await clock.run(1000);
  await expect(app.text('Starting…')).toBeVisible();

  await panel.choose('Fault', 'No face');
  await clock.runUntil(panel.models.getByText('No face'));
  await expect(app.text('Watching')).toBeHidden();
  await clock.run(4000);
  await expect(app.text('Face not found')).toBeVisible();
  await expect(app.role('group', 'Left eye: Not seen')).toBeVisible();
  await expect(app.text('Watching')).toBeHidden();

  await panel.choose('Fault', 'None');
  await clock.run(2000);
  await expect(app.text('Watching')).toBeVisible();
  await expect(app.text('Face not found')).toBeHidden();
});

test('a double tap starts one trip', async ({ app, page }) => {
  await app.launch();
  // Both taps land before Drive can take the button away.
  await app.button('Start drive').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await app.endDrive();

  await page.reload();
  await expect(app.text('1 drive')).toBeVisible();
});

test('Dim keeps watching, and lifts itself on "Too dark"', async ({
  app,
  panel,
}) => {
  const dim = app.role('switch', 'Dim');
  await app.launch();
  await app.startDrive();
  await dim.click();
  await app.dozeAndWake();
  await expect(dim).toBeChecked();

  await panel.choose('Fault', 'Dark');
  await expect(app.text('Too dark')).toBeVisible();
  await expect(app.text('Watching')).toBeHidden();
  await expect(dim).not.toBeChecked();
});

test("the browser's Back neither leaves a drive nor silences the alarm", async ({
  app,
  page,
  panel,
}) => {
  const pressBack = () =>
    page.evaluate(
      () =>
        new Promise((bounced) => {
          addEventListener('popstate', ({ state }) => state && bounced(state));
          history.back();
        }),
    );
  await app.launch();
  await app.startDrive();
  await pressBack();
  await expect(app.text('Watching')).toBeVisible();

  await app.fallAsleep();
  await pressBack();
  await page.keyboard.press('Escape');
  await expect(app.heading('Wake up')).toBeVisible();
  await expect(panel.speaker).toHaveText('Alarm');
});

test('a tap on "End drive" is not enough to end it', async ({ app, page }) => {
  const clock = await holdClock(page, app.launch);
  await app.tap('Start drive');
  await clock.runUntil(app.text('Watching'));
  await app.tap('End drive');
  await clock.run(3000);
  await expect(app.text('Watching')).toBeVisible();
});
