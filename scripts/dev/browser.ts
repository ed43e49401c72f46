import { chromium, type BrowserContextOptions } from '@playwright/test';

import { chromiumPath } from '../chromium';
import { appPage } from './appPage';
import { serveExportedSite } from './exportedSite';
import { panelPage } from './panelPage';

/** Chromium on a production build of the dev entry. */
export async function openBrowser() {
  const executablePath = chromiumPath();
  const baseURL = await serveExportedSite();
  const browser = await chromium.launch({ executablePath });

  /** A window the size of a phone, with storage of its own. */
  async function newPhone(options: BrowserContextOptions = {}) {
    const viewport = { width: 390, height: 844 };
    const page = await browser.newPage({ baseURL, viewport, ...options });
    return { page, app: appPage(page), panel: panelPage(page) };
  }
  return { newPhone, close: () => browser.close() };
}
