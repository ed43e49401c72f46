import type { Page } from '@playwright/test';

import { panelPage } from './panelPage';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Works the app's screens as a driver does. A string has to match a whole name. */
export function appPage(page: Page) {
  // Dialogs open beside #root, not in it.
  const root = page.locator('body > div:not(#workbench)');
  const role = (kind: Role, name?: Name) =>
    root.getByRole(kind, { name, exact: true });
  const button = (name: Name) => role('button', name);
  const heading = (name: Name) => role('heading', name);
  // A stack keeps the screens underneath in the page.
  const text = (words: Name) =>
    root.getByText(words, { exact: true }).filter({ visible: true });
  const tap = (name: Name) => button(name).click();

  /** Shuts the drawn driver's eyes until the alert shows. */
  async function fallAsleep() {
    await page.keyboard.down('c');
    await button("I'm awake").waitFor();
    await page.keyboard.up('c');
  }

  async function wakeUp() {
    await tap("I'm awake");
    await button("I'm awake").waitFor({ state: 'hidden' });
  }

  return {
    root,
    role,
    button,
    heading,
    text,
    tap,

    /** From a fresh install to Home, with the drawn driver at the camera. */
    async launch() {
      await page.goto('/');
      await panelPage(page).choose('Source', 'Drawn driver');
      await tap('Allow camera');
      await button('Start drive').waitFor();
    },

    async startDrive() {
      await tap('Start drive');
      await text('Watching').waitFor();
    },

    fallAsleep,
    wakeUp,
    dozeAndWake: () => fallAsleep().then(wakeUp),

    async endDrive() {
      await button('End drive').hover();
      await page.mouse.down();
      await heading('Trip summary').waitFor();
      await page.mouse.up();
    },

    /** From Home, and back to it. */
    async setSensitivity(level: 'Auto' | 'Low' | 'Medium' | 'High') {
      await tap('Settings');
      await role('radio', level).click();
      await tap('Done');
    },

    /** From Settings, and back to it. */
    async addContact(name: string, phone: string) {
      await tap(/^Add contact/);
      await role('textbox', 'Name').fill(name);
      await role('textbox', 'Phone number').fill(phone);
      await tap('Save');
      await heading('Settings').waitFor();
    },
  };
}

export type AppPage = ReturnType<typeof appPage>;
