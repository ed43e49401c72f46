import type { SmsSetup } from '~/presentation/smsSetup';

import { useAccess, useContacts, useSettings } from './stores';

export function useSmsSetup(): SmsSetup {
  return {
    enabled: useSettings(({ settings }) => settings.smsEnabled),
    contactCount: useContacts(({ contacts }) => contacts.length),
    readiness: useAccess((state) => state.smsReadiness),
  };
}
