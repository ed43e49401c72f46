import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '~/App';

import { createBrowserPhone } from './browser/services';
import { mountWorkbench } from './page/mountWorkbench';

const services = createBrowserPhone();

mountWorkbench(services);
registerRootComponent(() => createElement(App, { services }));
