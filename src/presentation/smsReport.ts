import type { SmsReport } from '~/domain/escalation/status';
import type { SmsFailure } from '~/domain/models';
import type { SmsProgress } from '~/state/drive/types';

import type { Badge, Message } from './message';
import { countOf } from './quantities';

const FAILURES: Record<SmsFailure, string> = {
  denied: 'Allow SMS in Settings',
  no_sim: 'No SIM that can send texts',
  no_default_sim: 'Choose a SIM for texts in system settings',
  no_service: 'No mobile service',
  cancelled: 'Message cancelled',
  unconfirmed: 'The phone never said that it went out',
  error: 'The phone reported an error',
};

const SENT = { tone: 'good', icon: 'chatbubble' } as const;

export function smsOutcome(report: SmsReport): Message {
  const { smsStatus, smsFailure, smsRecipients, smsReached } = report;
  const contacts = countOf(smsRecipients, 'contact');
  const detail = smsFailure ? FAILURES[smsFailure] : undefined;

  switch (smsStatus) {
    case 'none':
      return {
        tone: 'neutral',
        icon: 'chatbubble-outline',
        title: 'No SMS on this drive',
      };
    case 'skipped_no_contacts':
      return {
        tone: 'warning',
        icon: 'chatbubble-outline',
        title: 'Message skipped',
        detail: 'No emergency contacts',
      };
    case 'failed':
      return {
        tone: 'error',
        icon: 'alert-circle',
        title:
          smsFailure === 'unconfirmed'
            ? 'Message not confirmed'
            : 'Message not sent',
        detail,
      };
    case 'sent':
      return smsReached < smsRecipients
        ? {
            ...SENT,
            tone: 'warning',
            title: `Sent to ${smsReached} of ${contacts}`,
            detail,
          }
        : { ...SENT, title: `Message sent to ${contacts}` };
  }
}

export function smsProgress(progress: SmsProgress): Message {
  if (!progress.pending) return smsOutcome(progress);
  const contacts = countOf(progress.smsRecipients, 'contact');
  return {
    tone: 'neutral',
    icon: 'chatbubble-ellipses',
    title:
      progress.pending === 'ready'
        ? `Message ready for ${contacts}`
        : `Sending to ${contacts}…`,
  };
}

/** Null unless a text was tried. Sent and failed differ in shape as well as colour. */
export function smsBadge(report: SmsReport): Required<Badge> | null {
  const { tone } = smsOutcome(report);
  if (report.smsStatus === 'sent')
    return { tone, icon: 'checkmark', label: 'SMS sent' };
  return report.smsStatus === 'failed'
    ? { tone, icon: 'alert', label: 'SMS failed' }
    : null;
}
