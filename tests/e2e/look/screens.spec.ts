import { AxeBuilder } from '@axe-core/playwright';

import { sizes } from '~/theme/tokens';

import { expect, test } from '../support/fixtures';
import { EITHER_WAY, PHONE, UPRIGHT } from './displays';
import { layoutFaults } from './layoutFaults';
import { scenes } from './scenes';
import { CLOSED, switchOn } from './scriptedPhone';

test.use({
  viewport: PHONE.size,
  // The stored trips are made here, and read in the page.
  timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
  contextOptions: { reducedMotion: 'reduce' },
});

async function violations(axe) {
  // The page has no frames, so axe needs no second page to merge their results.
  const results = await axe.setLegacyMode().analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

async function inspect(phone, words, inCar) {
  const { page } = phone;
  await expect(
    page.getByText(words).filter({ visible: true }).first(),
  ).toBeVisible();

  for (const display of inCar ? EITHER_WAY : UPRIGHT) {
    await phone.setDisplay(display, inCar);
    await expect
      .poll(
        () =>
          page.evaluate(layoutFaults, inCar ? sizes.driveTarget : sizes.target),
        `"${words}" on ${display.name}`,
      )
      .toEqual([]);
  }

  await page.emulateMedia({ colorScheme: 'light' });
  expect(await violations(new AxeBuilder({ page }))).toEqual([]);
  // Drive is dark in either scheme.
  if (inCar) return;
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(
    await violations(new AxeBuilder({ page }).withRules('color-contrast')),
  ).toEqual([]);
}

for (const [area, group] of Object.entries(scenes)) {
  test.describe(`${area} fits every display and passes axe`, () => {
    for (const [name, scene] of Object.entries(group)) {
      test(name, async ({ page, faults }) => {
        let phone;
        await scene({
          faults,
          open: async (given) => (phone = await switchOn(page, given)),
          look: (words) => inspect(phone, words, false),
          glance: (words) => inspect(phone, words, true),
        });
      });
    }
  });
}

test('"I\'m awake" fills over a third of every display', async ({ page }) => {
  const { tap, see, setDisplay } = await switchOn(page);
  await tap('Start drive');
  await see(CLOSED, 2.5);

  const button = page.getByRole('button', { name: "I'm awake" });
  const area = ({ width, height }) => width * height;
  for (const display of EITHER_WAY) {
    await setDisplay(display, true);
    await expect
      .poll(() => button.boundingBox().then(area))
      .toBeGreaterThan(area(display.size) / 3);
  }
});

test('"Emergency contacts" opens Settings at that section', async ({
  page,
}) => {
  const { tap } = await switchOn(page);
  await tap('Emergency contacts');
  await expect(
    page.getByRole('button', { name: 'Add contact' }),
  ).toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'Sensitivity' }),
  ).not.toBeInViewport();
});

test('a dimmed Drive shows its status sign', async ({ page }) => {
  const { tap } = await switchOn(page);
  await tap('Start drive');
  await tap('Dim', 'switch');
  await expect(page.getByTestId('status-sign')).toBeInViewport();
});

test('the whole screen follows a change of scheme', async ({ page }) => {
  const { tap } = await switchOn(page, { sampleDrives: 23 });
  await tap('History');
  for (const [colorScheme, ink] of [
    ['dark', 'rgb(245, 246, 250)'],
    ['light', 'rgb(17, 19, 26)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    for (const name of ['History', 'January'])
      await expect(page.getByRole('heading', { name })).toHaveCSS('color', ink);
  }
});

test('the layout check notices each kind of fault', async ({ page }) => {
  await page.setContent(`<div id="root">
    <p style="width: 20px">Wide</p>
    <p style="height: 5px; overflow: hidden">Tall</p>
    <p style="width: 20px; overflow-wrap: anywhere">Split</p>
    <p>Under<span style="margin-left: -30px">Over</span></p>
    <p role="button">Thin</p>
  </div>`);
  expect(await page.evaluate(layoutFaults, sizes.target)).toEqual([
    '"Wide" spills',
    '"Tall" spills',
    '"Split" is split over two lines',
    '"Over" overlaps "Under"',
    '"Thin" is too small to tap',
  ]);
});
