import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.tap('Settings');
});

test('check 3: the threshold stops at 0.8 s and at 4.0 s', async ({
  app,
  page,
}) => {
  const slider = app.role('slider', 'Alert threshold');
  for (const [beyond, button, limit] of [
    [0, 'Decrease threshold', /^0\.8\ss$/],
    [page.viewportSize().width - 1, 'Increase threshold', /^4\.0\ss$/],
  ] as const) {
    await slider.hover();
    const { y, height } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(beyond, y + height / 2, { steps: 10 });
    await page.mouse.up();
    await expect(slider).toHaveAttribute('aria-valuetext', limit);

    await app.button(button).click({ force: true });
    await expect(slider).toHaveAttribute('aria-valuetext', limit);
  }

  await page.reload();
  await expect(app.text('Medium · 4.0 s')).toBeVisible();
});

test('check 11: "12ab" shows an error and disables Save', async ({ app }) => {
  await app.tap(/^Add contact/);
  await app.role('textbox', 'Name').fill('Home');
  await app.role('textbox', 'Phone number').fill('202 555 0142');
  await expect(app.button('Save')).toBeEnabled();

  await app.role('textbox', 'Phone number').fill('12ab');
  await expect(app.text('A phone number has no letters.')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
});

test('check 12: "Delete all data" empties History and the contacts', async ({
  app,
  page,
  panel,
}) => {
  await app.addContact('Dispatch', '202 555 0187');
  await panel.loadSampleDrives('A month');
  await expect(app.text('24 drives')).toBeVisible();
  await expect(app.text('1 contact')).toBeVisible();

  await app.tap('Settings');
  await app.tap('Delete all data');
  await app.tap('Delete');

  await expect(app.text('No contacts')).toBeVisible();
  await app.tap(/^History/);
  await expect(app.heading('History')).toBeVisible();
  await expect(app.text('No drives yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    '5550187',
  );
});

test('a contact with two numbers comes from the address book', async ({
  app,
  page,
}) => {
  await app.tap(/^Add contact/);
  await app.tap('Choose from contacts');
  await page.getByRole('button', { name: 'Dispatch' }).click();
  await app.tap(/work$/);
  await app.tap('Save');

  await expect(app.button(/^Dispatch.*\+44\s7700\s900123/)).toBeVisible();
});

test('the volume test plays the alarm once', async ({ app, panel }) => {
  await app.tap(/^Test alarm volume/);
  await expect(panel.root).toContainText('Last: alarm');
  await expect(panel.speaker).toHaveText('Silent');
  await expect(app.button(/^Test alarm volume/)).toBeVisible();
});
