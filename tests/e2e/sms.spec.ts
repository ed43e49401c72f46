import { expect, test } from './support/fixtures';

const TEXT =
  'Drowsiness alert: the driver using this app has had repeated fatigue alerts and may need help.';
const TWO_CONTACTS = { Home: '(202) 555-0142', Dispatch: '+44 7700 900123' };

/** Turns SMS on in Settings, starts a drive and dismisses its first alert. */
async function driveToFirstAlert(
  app,
  { contacts = TWO_CONTACTS, window = '10 min', location = false } = {},
) {
  await app.tap('Settings');
  await app.role('switch', /^SMS escalation/).click();
  await app.role('radio', window).click();
  if (location) await app.role('switch', /^Include location/).click();
  for (const [name, phone] of Object.entries(contacts))
    await app.addContact(name, phone);
  await app.tap('Done');
  await app.startDrive();
  await app.dozeAndWake();
}

async function expectOnOverlayAndSummary(app, status) {
  await expect(app.text(status)).toBeVisible();
  await app.wakeUp();
  await app.endDrive();
  await expect(app.text(status)).toBeVisible();
}

test.beforeEach(({ app }) => app.launch());

test('checks 5 and 6: a second alert texts both contacts, and a third texts nobody', async ({
  app,
  panel,
}) => {
  await driveToFirstAlert(app);
  await panel.skip('1 min', '1 min', '1 min');
  await expect(panel.outbox).toHaveCount(0);

  await app.dozeAndWake();
  await expect(panel.outbox).toContainText(['To +12025550142, +447700900123']);

  await panel.skip('1 min');
  await app.fallAsleep();
  await expectOnOverlayAndSummary(app, /^Message sent to 2 contacts/);
  await expect(app.role('group', 'Alerts: 3')).toBeVisible();
  await expect(panel.outbox.locator('blockquote')).toHaveText([TEXT]);
});

test('check 7: an alert 7 minutes into a 5-minute window texts nobody', async ({
  app,
  panel,
}) => {
  await driveToFirstAlert(app, { window: '5 min' });
  await panel.skip('6 min', '1 min');
  await app.dozeAndWake();
  await app.endDrive();

  await expect(app.role('group', 'Alerts: 2')).toBeVisible();
  await expect(app.text('No SMS on this drive')).toBeVisible();
  await expect(panel.outbox).toHaveCount(0);
});

test('check 8: with no contacts, the message is skipped', async ({
  app,
  panel,
}) => {
  await driveToFirstAlert(app, { contacts: {} });
  await app.fallAsleep();

  await expectOnOverlayAndSummary(app, /No emergency contacts/);
  await expect(panel.outbox).toHaveCount(0);
});

test('check 9: with location denied, the text goes without a link', async ({
  app,
  panel,
}) => {
  await panel.choose('Location', 'Denied');
  await driveToFirstAlert(app, { location: true });
  await app.fallAsleep();

  await expect(app.text(/^Message sent to 2 contacts/)).toBeVisible();
  await expect(panel.outbox.locator('blockquote')).toHaveText([TEXT]);
});

test('with location allowed, the text ends in a map link', async ({
  app,
  panel,
}) => {
  await panel.root.getByLabel('Latitude').fill('51.5007292');
  await panel.root.getByLabel('Longitude').fill('-0.1246254');
  await driveToFirstAlert(app, { location: true });
  await app.fallAsleep();

  await expect(panel.outbox.locator('blockquote')).toHaveText([
    `${TEXT} Location: https://maps.google.com/?q=51.50073,-0.12463`,
  ]);
});

test('a failed text says why', async ({ app, panel }) => {
  await panel.choose('Network', 'No service');
  await driveToFirstAlert(app);
  await app.fallAsleep();

  await expectOnOverlayAndSummary(app, /No mobile service/);
});

for (const [choice, status] of [
  ['Send', 'Message sent to 2 contacts'],
  ['Cancel', 'Message cancelled'],
]) {
  test(`an iPhone's composer opens after the dismissal, and ${choice} gives "${status}"`, async ({
    app,
    page,
    panel,
  }) => {
    const composer = page.getByRole('dialog', { name: 'New Message' });
    await panel.choose('Sends as', 'iPhone');
    await driveToFirstAlert(app);
    await app.fallAsleep();
    await expect(app.text(/^Message ready for 2 contacts/)).toBeVisible();
    await expect(composer).toBeHidden();

    await app.wakeUp();
    await expect(composer).toContainText(TEXT);
    await expect(app.text('Watching')).toBeVisible();
    await composer.getByRole('button', { name: choice }).click();
    await expect(app.text(status)).toBeVisible();
  });
}

test('with every write failing, the alarm and the text work, and the trip is stored later', async ({
  app,
  page,
  panel,
}) => {
  await panel.choose('Writes', 'Fail');
  await driveToFirstAlert(app);
  await expect(app.text("Couldn't save")).toBeVisible();
  await app.fallAsleep();
  await expect(panel.speaker).toHaveText('Alarm');
  await expectOnOverlayAndSummary(app, /^Message sent to 2 contacts/);

  await panel.choose('Writes', 'Work');
  await panel.skip('1 min');
  await page.reload();
  await app.tap(/2\salerts/);
  await expect(app.text('Message sent to 2 contacts')).toBeVisible();
  await expect(app.text('Drive interrupted')).toBeHidden();
});
