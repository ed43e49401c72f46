import type { Services } from '~/services/types';
import {
  ADDRESS_BOOK,
  createStandInAddressBook,
} from '../standIns/addressBook';
import { createStandInDevice } from '../standIns/device';
import { createStandInLocator } from '../standIns/locator';
import { createStandInPermission } from '../standIns/permission';
import { createStandInVibrator } from '../standIns/silentOutputs';
import { createStandInSms } from '../standIns/sms';
import { holdBackButton } from './backButton';
import { createBrowserEyes } from './camera/eyeSource';
import { Preview } from './camera/Preview';
import { hasPicture } from './camera/webcam';
import { createBrowserClock } from './clock';
import { createForeground } from './foreground';
import { remember } from './remember';
import { ask } from './sheets';
import { createBrowserSpeaker } from './speaker';
import { createBrowserStore } from './store';

function createCameraPermission() {
  const permission = createStandInPermission();
  async function request(): Promise<boolean> {
    const unasked = permission.controls.getState().status === 'unasked';
    if (unasked && !(await hasPicture()))
      permission.controls.setState({ status: 'denied' });
    return permission.request();
  }
  return { ...permission, request };
}

function createAddressBook() {
  const book = createStandInAddressBook();
  async function pick() {
    if (await book.permission.request()) {
      const choice = await ask(
        { title: 'Contacts', body: 'A stand-in for the phone’s address book.' },
        [
          ...ADDRESS_BOOK.map(({ name, numbers }) => ({
            label: name,
            detail: numbers.map(({ label }) => label).join(', ') || 'no number',
            value: name,
          })),
          { label: 'Cancel', value: null },
        ],
      );
      book.controls.setState({ choice });
    }
    return book.pick();
  }
  return { ...book, pick };
}

function createDevice() {
  const device = createStandInDevice();
  // The app keeps the screen on for exactly as long as a drive lasts.
  function keepScreenOn() {
    const releases = [device.keepScreenOn(), holdBackButton()];
    return () => releases.forEach((release) => release());
  }
  return { ...device, keepScreenOn };
}

/** A phone made of the browser's camera, audio and storage, and stand-ins for the rest. */
export function createBrowserPhone() {
  const clock = createBrowserClock();
  const device = createDevice();
  const foreground = createForeground(device.setForeground);
  const services = {
    addressBook: createAddressBook(),
    camera: {
      permission: createCameraPermission(),
      eyes: createBrowserEyes(clock, foreground.isIn),
      Preview,
    },
    clock,
    device,
    locator: createStandInLocator(clock),
    sms: createStandInSms(clock),
    speaker: createBrowserSpeaker(),
    store: createBrowserStore(),
    vibrator: createStandInVibrator(),
  } satisfies Services;

  const { addressBook, camera, locator, sms } = services;
  const permissions = {
    Camera: camera.permission.controls,
    SMS: sms.permission.controls,
    Location: locator.permission.controls,
    Contacts: addressBook.permission.controls,
  };
  for (const [name, controls] of Object.entries(permissions)) {
    remember(`permission/${name}`, controls, ['status']);
  }
  remember('device', device.controls, ['uses24HourClock']);
  remember('locator', locator.controls, ['lat', 'lng', 'afterSec']);
  remember('sms', sms.controls, ['delivery', 'network']);

  return { ...services, foreground, permissions };
}

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;
