import type { SmsResult, Trip } from '../models';

/** What a trip, the overlay and Drive all say of the batch. */
export type SmsReport = Pick<
  Trip,
  'smsStatus' | 'smsFailure' | 'smsRecipients' | 'smsReached'
>;

export function reportOf(
  recipients: number,
  { reached, failure }: SmsResult,
): SmsReport {
  return {
    smsStatus: reached > 0 ? 'sent' : 'failed',
    smsFailure: failure,
    smsRecipients: recipients,
    smsReached: reached,
  };
}

/** A claimed batch counts as failed until the platform says otherwise. */
export function reportAtClaim(recipients: number): SmsReport {
  const claimed = reportOf(recipients, { reached: 0, failure: 'unconfirmed' });
  return recipients > 0
    ? claimed
    : { ...claimed, smsStatus: 'skipped_no_contacts', smsFailure: null };
}
