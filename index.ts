import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '~/App';
import { addressBook } from '~/services/platform/addressBook';
import { createCamera } from '~/services/platform/camera/camera';
import { createClock } from '~/services/platform/clock/clock';
import { device } from '~/services/platform/device';
import { locator } from '~/services/platform/locator';
import { composerSms } from '~/services/platform/sms/composerSms';
import { createUnattendedSms } from '~/services/platform/sms/unattendedSms';
import { createSpeaker } from '~/services/platform/speaker/speaker';
import { openStore } from '~/services/platform/store';
import { createVibrator } from '~/services/platform/vibrator';
import type { Services } from '~/services/types';

const clock = createClock();

const services: Services = {
  addressBook,
  camera: createCamera(clock),
  clock,
  device,
  locator,
  sms: Platform.OS === 'android' ? createUnattendedSms() : composerSms,
  speaker: createSpeaker(),
  store: openStore(),
  vibrator: createVibrator(),
};

registerRootComponent(() => createElement(App, { services }));
