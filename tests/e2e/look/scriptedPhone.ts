import { freshBaseline } from '~/domain/algorithm/baseline';
import { openStores } from '~/state/stores';

import { loadSampleDrives } from '../../../dev/sampleData/loadSampleDrives';
import { sampleTrip } from '../../../dev/sampleData/sampleTrip';
import { createMemoryStore } from '../../../dev/standIns/memoryStore';
import { createSimulatedServices } from '../../../dev/standIns/simulatedServices';
import { storeGiven } from '../../../scripts/replay/given';
import { scaledText } from './displays';

const NOW = new Date(2027, 0, 7, 23, 10);
const FRAME_MS = 100;

export const OPEN = { faceFound: true, leftOpen: 1, rightOpen: 1 };
export const CLOSED = { faceFound: true, leftOpen: 0, rightOpen: 0 };
export const UNSEEN = { faceFound: false, leftOpen: null, rightOpen: null };

function storedRecords({
  settings,
  baseline,
  contacts = [],
  sampleDrives,
  stories = [],
  raw = {},
}) {
  const records = new Map();
  const services = createSimulatedServices(NOW, createMemoryStore(records));
  if (sampleDrives) loadSampleDrives(services.store, NOW, sampleDrives);
  storeGiven(services, {
    settings: { onboardingDone: true, ...settings },
    baseline,
  });

  const stores = openStores(services);
  for (const contact of contacts) {
    stores.contacts.getState().save(contact);
    services.clock.advance(1);
  }
  stories.forEach(({ trip, ...story }, index) => {
    const start = new Date(2027, 0, 7 - stories.length + index, 22, 41);
    const log = sampleTrip(
      story,
      start,
      'auto',
      freshBaseline(NOW),
      Math.random,
    );
    stores.trips.getState().open({ ...log, trip: { ...log.trip, ...trip } });
  });
  return [...records, ...Object.entries(raw)];
}

/** Opens the app on a simulated phone that holds `given`, and returns its remote control. */
export async function switchOn(page, given = {}) {
  await page.goto('/?scripted');
  await page.waitForFunction(() => 'createScriptedPhone' in window);
  const phone = await page.evaluateHandle(
    ([now, records]) => window.createScriptedPhone(now, JSON.parse(records)),
    [NOW, JSON.stringify(storedRecords(given))],
  );
  const services = await phone.getProperty('services');
  if (given.prepare) await services.evaluate(given.prepare);
  await phone.evaluate(({ launch }) => launch());

  const tap = (name, role = 'button') =>
    page.getByRole(role, { name }).first().click();
  /** Lets time pass with `sample` in front of the camera. Null is no picture. */
  const see = (sample, sec) =>
    services.evaluate(
      ({ camera, clock }, [sample, ms, frameMs]) => {
        for (let passed = 0; passed < ms; passed += frameMs) {
          clock.advance(frameMs);
          if (sample) camera.emit({ ...sample, t: clock.monotonicMs() });
        }
      },
      [sample, sec * 1000, FRAME_MS],
    );

  return {
    page,
    tap,
    see,
    fill: (name, text) => page.getByRole('textbox', { name }).fill(text),
    /** Runs `change` in the page, with the phone's services. */
    adjust: (change, value) => services.evaluate(change, value),
    async setDisplay({ size, fontScale }, inCar) {
      await phone.evaluate(
        ({ display }, [fontScale, css]) => {
          display.fontScale = fontScale;
          document.adoptedStyleSheets = [new CSSStyleSheet()];
          document.adoptedStyleSheets[0].replaceSync(css);
        },
        [fontScale, scaledText(fontScale, inCar)],
      );
      await page.setViewportSize(size);
      // One frame measures the new size, and the next draws for it.
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
    },
  };
}
