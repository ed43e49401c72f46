import { test as base, expect } from '@playwright/test';

import { appPage, type AppPage } from '../../../scripts/dev/appPage';
import { panelPage, type PanelPage } from '../../../scripts/dev/panelPage';

// A blob: or data: address has no host.
const LOCAL_HOSTS = ['localhost', ''];

type Fixtures = { app: AppPage; panel: PanelPage; faults: string[] };

export const test = base.extend<Fixtures>({
  app: ({ page }, provide) => provide(appPage(page)),
  panel: ({ page }, provide) => provide(panelPage(page)),

  /** Fails any test whose page throws, logs an error or reaches beyond localhost. */
  faults: [
    async ({ context, page }, provide) => {
      const faults: string[] = [];
      function checkAddress(connection: { url(): string }) {
        if (!LOCAL_HOSTS.includes(new URL(connection.url()).hostname))
          faults.push(`Request to ${connection.url()}`);
      }
      context.on('request', checkAddress);
      page.on('websocket', checkAddress);
      page.on('pageerror', (error) => faults.push(`Thrown: ${error.stack}`));
      page.on('console', (message) => {
        if (message.type() === 'error')
          faults.push(`Logged: ${message.text()} ${message.location().url}`);
      });

      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
