import type { Page } from '@playwright/test';

/** Works the dev panel as a person does, on a wide window or a narrow one. */
export function panelPage(page: Page) {
  const root = page.getByRole('complementary', {
    name: 'Dev panel',
    includeHidden: true,
  });
  const handle = root.getByRole('button', { name: 'Dev panel' });
  const closedHandle = handle.and(page.locator('[aria-expanded=false]'));

  /** Resolves to whether the panel had to be opened. */
  async function open(): Promise<boolean> {
    await root.waitFor({ state: 'attached' });
    const closed = await closedHandle.isVisible();
    if (closed) await handle.click();
    return closed;
  }

  async function whileOpen(act: () => Promise<void>): Promise<void> {
    const opened = await open();
    await act();
    if (opened) await handle.click();
  }

  const button = (row: string, name: string) =>
    root
      .getByRole('group', { name: row, exact: true })
      .getByRole('button', { name, exact: true });

  return {
    root,
    handle,
    models: root.getByLabel('Models'),
    /** What the audio elements report: "Alarm", "Chime", "Falling tone" or "Silent". */
    speaker: root.getByLabel('Speaker'),
    vibration: root.getByLabel('Vibration'),
    outbox: root.getByLabel('Outbox').locator('li'),

    /** For example `choose('Fault', 'Dark')` or `choose('Camera', 'Denied')`. */
    choose: (row: string, option: string) =>
      whileOpen(() =>
        root
          .getByRole('radiogroup', { name: row, exact: true })
          .getByRole('radio', { name: option, exact: true })
          .check(),
      ),

    skip: (...spans: ('10 s' | '1 min' | '6 min' | '1 h')[]) =>
      whileOpen(async () => {
        for (const span of spans) await button('Skip', span).click();
      }),

    /** Takes a local time such as 2027-05-11T09:20. */
    setTime: (time: string) =>
      whileOpen(() => root.getByLabel('Time', { exact: true }).fill(time)),

    /** Relaunches the app. */
    async loadSampleDrives(amount: 'A month' | '50 drives' | '5,000 drives') {
      await open();
      await button('Samples', amount).click();
      await Promise.all([
        page.waitForEvent('load'),
        page.getByRole('button', { name: 'Replace' }).click(),
      ]);
    },
  };
}

export type PanelPage = ReturnType<typeof panelPage>;
