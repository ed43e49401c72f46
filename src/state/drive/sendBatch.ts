import { SMS } from '~/domain/constants';
import { smsText } from '~/domain/escalation/message';
import type { Coordinates, SmsResult } from '~/domain/models';
import type { Services } from '~/services/types';

function locateInTime({
  clock,
  locator,
}: Services): Promise<Coordinates | null> {
  return new Promise<Coordinates | null>((resolve, reject) => {
    const cancelLimit = clock.after(SMS.locationLimitMs, () => resolve(null));
    locator.locate().then(resolve, reject).finally(cancelLimit);
  }).catch(() => null);
}

type Batch = {
  numbers: string[];
  includeLocation: boolean;
  /** Resolves once no alarm is ringing. */
  alarmIsOff(): Promise<void>;
};

/** The drive's one attempt to reach the contacts. It never rejects. */
export async function sendBatch(
  services: Services,
  batch: Batch,
): Promise<SmsResult> {
  const { sms } = services;
  try {
    const readiness = await sms.readiness();
    if (readiness !== 'ready') return { reached: 0, failure: readiness };

    const position = batch.includeLocation
      ? await locateInTime(services)
      : null;
    // The composer's sheet would cover "I'm awake".
    if (sms.delivery === 'composer') await batch.alarmIsOff();
    return await sms.send(batch.numbers, smsText(position));
  } catch {
    return { reached: 0, failure: 'error' };
  }
}
