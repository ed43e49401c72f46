import { requireNativeModule } from 'expo';
import { PermissionsAndroid } from 'react-native';

import type { SmsFailure } from '~/domain/models';
import type { SmsReadiness, SmsSender } from '~/services/types';

/** The Kotlin module in modules/unattended-sms. */
type UnattendedSmsModule = {
  /** TelephonyManager's SIM_STATE_* for each slot. */
  getSimStatesAsync(): Promise<number[]>;
  /** Negative when Android would ask which SIM to use. */
  getDefaultSubscriptionIdAsync(): Promise<number>;
  /** Resolves with the result code of the text's sent-intent. */
  sendAsync(number: string, text: string): Promise<number>;
};

const SEND_SMS = 'android.permission.SEND_SMS';
const SIM_STATE_READY = 5;
const RESULT_OK = -1;

/** SmsManager's result codes that name a cause which a driver would know. */
const FAILURES: Partial<Record<number, SmsFailure>> = {
  2: 'no_service', // RESULT_ERROR_RADIO_OFF
  4: 'no_service', // RESULT_ERROR_NO_SERVICE
  9: 'no_service', // RESULT_RADIO_NOT_AVAILABLE
  32: 'no_default_sim', // RESULT_NO_DEFAULT_SMS_APP
  100: 'no_service', // RESULT_RIL_RADIO_NOT_AVAILABLE
  116: 'no_service', // RESULT_RIL_NETWORK_NOT_READY
  120: 'no_sim', // RESULT_RIL_SIM_ABSENT
  135: 'no_service', // RESULT_RIL_NO_NETWORK_FOUND
};

/** Long enough for ten texts in a row on a weak signal. */
const CONFIRMATION_LIMIT_MS = 60_000;

/** Android sends by itself, so the app stays in front and goes on watching. */
export function createUnattendedSms(): SmsSender {
  const radio = requireNativeModule<UnattendedSmsModule>('UnattendedSms');

  async function readiness(): Promise<SmsReadiness> {
    const states = await radio.getSimStatesAsync();
    const sims = states.filter((state) => state === SIM_STATE_READY).length;
    if (sims === 0) return 'no_sim';
    if (!(await PermissionsAndroid.check(SEND_SMS))) return 'denied';

    const wouldAsk =
      sims > 1 && (await radio.getDefaultSubscriptionIdAsync()) < 0;
    return wouldAsk ? 'no_default_sim' : 'ready';
  }

  const sendOne = (number: string, text: string) =>
    new Promise<SmsFailure | null>((resolve) => {
      const limit = setTimeout(
        () => resolve('unconfirmed'),
        CONFIRMATION_LIMIT_MS,
      );
      radio
        .sendAsync(number, text)
        .then(
          (code) =>
            resolve(code === RESULT_OK ? null : (FAILURES[code] ?? 'error')),
          () => resolve('error'),
        )
        .finally(() => clearTimeout(limit));
    });

  return {
    delivery: 'unattended',
    readiness,
    async requestPermission() {
      await PermissionsAndroid.request(SEND_SMS);
    },
    async send(numbers, text) {
      // This also keeps the SIM chooser from covering "I'm awake".
      const state = await readiness().catch(() => 'error' as const);
      if (state !== 'ready') return { reached: 0, failure: state };

      const outcomes = await Promise.all(
        numbers.map((number) => sendOne(number, text)),
      );
      const failures = outcomes.filter((failure) => failure !== null);
      return {
        reached: numbers.length - failures.length,
        failure: failures[0] ?? null,
      };
    },
  };
}
