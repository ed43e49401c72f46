import type { ComponentType } from 'react';

import { App } from '~/App';

import { createBrowserPhone } from '../browser/services';
import { mountPanel } from '../panel/mountPanel';

/** Switches the browser's phone on, and returns the app that runs on it. */
export function launch(): ComponentType {
  const phone = createBrowserPhone();
  mountPanel(phone);
  return function Root() {
    return <App services={phone} />;
  };
}
