import { expect, test } from './support/fixtures';

test('check 2: closed eyes go through the models to a playing alarm', async ({
  app,
  panel,
}) => {
  await app.launch();
  await app.startDrive();
  await app.fallAsleep();
  await expect(panel.speaker).toHaveText('Alarm');
  await app.wakeUp();
  await expect(app.role('group', 'Alerts: 1')).toBeVisible();
});
