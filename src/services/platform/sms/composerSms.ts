import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { SmsSender } from '~/services/types';

/** iPhone lets an app fill in a text, and only the user send it. */
export const composerSms: SmsSender = {
  delivery: 'composer',
  readiness: async () => ((await isAvailableAsync()) ? 'ready' : 'no_sim'),
  // The composer needs no permission.
  requestPermission: () => Promise.resolve(),
  async send(numbers, text) {
    try {
      if (!(await isAvailableAsync())) return { reached: 0, failure: 'no_sim' };

      const { result } = await sendSMSAsync(numbers, text);
      if (result === 'sent') return { reached: numbers.length, failure: null };
      return {
        reached: 0,
        failure: result === 'cancelled' ? 'cancelled' : 'unconfirmed',
      };
    } catch {
      // iOS does not say why a text failed.
      return { reached: 0, failure: 'error' };
    }
  },
};
