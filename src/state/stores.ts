import { DEFAULT_SETTINGS } from '~/domain/settings';
import { createRecordStore } from '~/services/storage/recordStore';
import { withWriteQueue } from '~/services/storage/writeQueue';
import type { Services } from '~/services/types';

import { createAccessStore } from './access';
import { createBaselineStore } from './baseline';
import { createContactsStore } from './contacts';
import { createNoticesStore } from './notices';
import { createSettingsStore } from './settings';
import { createTripsStore } from './trips';

/** Opens the stored data as the stores that outlast a drive. */
export function openStores(services: Services) {
  const notices = createNoticesStore();
  const { show, dismiss } = notices.getState();
  const records = createRecordStore(
    withWriteQueue(services.store, services.clock, (failing) =>
      (failing ? show : dismiss)('write_failed'),
    ),
    // Trips are read while History renders, when no store may change.
    (fault) => queueMicrotask(() => show(fault)),
  );

  const settings = createSettingsStore(records);
  const contacts = createContactsStore(records, services);
  const baseline = createBaselineStore(records, services.clock);
  const trips = createTripsStore(records, baseline.getState().learn);

  /** Returns false, with a notice, if the data is still there. */
  function deleteAllData(): boolean {
    try {
      records.wipe();
    } catch {
      show('wipe_failed');
      return false;
    }
    notices.setState({ notices: [] });
    contacts.setState({ contacts: [] });
    trips.getState().reload();
    baseline.getState().reset();
    settings.getState().update({ ...DEFAULT_SETTINGS, onboardingDone: true });
    return true;
  }

  return {
    access: createAccessStore(services),
    baseline,
    contacts,
    notices,
    settings,
    trips,
    deleteAllData,
  };
}

export type Stores = ReturnType<typeof openStores>;
