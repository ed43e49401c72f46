import { expect, test } from './support/fixtures';

test('check 10: the fifth trip ends the learning, and Auto then follows the clock', async ({
  app,
  panel,
}) => {
  const chip = app.text(/^Auto\s·\s\d\.\d\ss$/);
  const chipSec = async () => Number(/\d\.\d/.exec(await chip.innerText()));
  await app.launch();
  await panel.setTime('2027-05-11T09:20');
  await app.setSensitivity('Auto');

  for (let trips = 0; trips < 5; trips += 1) {
    await expect(app.text(`Auto · learning ${trips}/5`)).toBeVisible();
    await app.startDrive();
    await panel.skip('6 min');
    await app.endDrive();
    await expect(app.text(/^9 in 10 blinks were under/)).toBeVisible();
    await app.tap('Done');
  }

  // Five times a blink of the dev entry's, which lasts from 0.2 to 0.4 s.
  const daySec = await chipSec();
  expect(daySec).toBeGreaterThan(1);
  expect(daySec).toBeLessThan(2);
  await panel.setTime('2027-05-11T23:00');
  await expect.poll(chipSec).toBeLessThan(daySec);

  await app.tap(/^History/);
  await expect(app.heading('History')).toBeVisible();
  await expect(app.text('Auto')).toHaveCount(5);
});
