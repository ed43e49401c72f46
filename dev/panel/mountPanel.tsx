import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import type { BrowserPhone } from '../browser/services';
import { listenForCloseKey } from './CloseEyes';
import { Panel } from './Panel';
import { Sheets } from './Sheets';

const page = window.parent.document;

function renderInto(id: string, content: ReactNode): void {
  // A new container each time, since the app's window can reload by itself.
  const container = page.createElement('div');
  page.getElementById(id)?.replaceChildren(container);
  createRoot(container).render(content);
}

/** Draws the panel on the outer page from the app's window, where the services live. */
export function mountPanel(phone: BrowserPhone): void {
  [window, window.parent].forEach(listenForCloseKey);
  renderInto('panel', <Panel phone={phone} />);
  renderInto('sheets', <Sheets phone={phone} />);
}
