import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '~/App';

import { createBrowserPhone } from './browser/services';
import { createScriptedPhone } from './gallery/scriptedPhone';
import { mountWorkbench } from './page/mountWorkbench';

if (location.search === '?scripted') {
  Object.assign(window, { createScriptedPhone });
} else {
  const services = createBrowserPhone();
  mountWorkbench(services);
  registerRootComponent(() => createElement(App, { services }));
}
