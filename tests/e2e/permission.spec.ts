import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page, panel }) => {
  await page.goto('/');
  await panel.choose('Source', 'Drawn driver');
  await panel.choose('Camera', 'Denied');
  await app.tap('Allow camera');
});

test('check 1: with the camera denied, Start drive is blocked and makes no trip', async ({
  app,
  page,
}) => {
  await app.tap('Back to Home');
  await app.tap('Start drive');
  await expect(app.text('The camera is blocked')).toBeVisible();

  // A trip that had been opened would come back as interrupted.
  await page.reload();
  await app.tap(/^History/);
  await expect(app.heading('History')).toBeVisible();
  await expect(app.text('No drives yet')).toBeVisible();
});

test('the blocked screen clears itself once the camera is allowed', async ({
  app,
  panel,
}) => {
  await app.tap('Open system settings');
  await panel.choose('Camera', 'Allowed');

  await expect(app.text('The camera is blocked')).toBeHidden();
  await app.tap('Start drive');
  await expect(app.text('Watching')).toBeVisible();
});
