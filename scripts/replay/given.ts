import { freshBaseline } from '~/domain/algorithm/baseline';
import { LEARNING } from '~/domain/constants';
import { BASELINE_KEY, encode } from '~/services/storage/records';
import { openStores } from '~/state/stores';

import type { SimulatedServices } from '../../dev/standIns/simulatedServices';
import type { Given } from './scenario';

/** Stores what the driver had set up before the first drive. */
export function storeGiven(services: SimulatedServices, given: Given): void {
  const { settings, contacts } = openStores(services);
  const { customThresholds = {}, ...choices } = given.settings ?? {};
  settings.getState().update(choices);
  for (const level of ['low', 'medium', 'high'] as const) {
    const sec = customThresholds[level];
    if (sec !== undefined) settings.getState().setThreshold(level, sec);
  }
  given.contacts?.forEach((phone, index) => {
    contacts.getState().save({ name: `Contact ${index + 1}`, phone });
    services.clock.advance(1);
  });

  if (!given.baseline) return;
  const baseline = {
    ...freshBaseline(services.clock.now()),
    ...given.baseline,
  };
  const remembered = Math.min(
    baseline.completedTrips,
    LEARNING.rememberedTrips,
  );
  baseline.recentP90Secs = Array<number>(remembered).fill(baseline.blinkP90Sec);
  services.store.set(BASELINE_KEY.name, encode(baseline));
}

/** Makes the stand-ins behave as the scenario says. */
export function setUpPhone(
  { sms, locator }: SimulatedServices,
  given: Given,
): void {
  sms.permission.controls.setState({
    status: given.sms === 'denied' ? 'denied' : 'granted',
  });
  if (given.sms === 'fails') sms.controls.setState({ network: 'no_service' });
  if (typeof given.location !== 'object') return;
  locator.permission.controls.setState({ status: 'granted' });
  locator.controls.setState(given.location);
}
