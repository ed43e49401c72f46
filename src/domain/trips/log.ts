import { reportAtClaim, reportOf } from '../escalation/status';
import type {
  AlertEvent,
  Interruption,
  Lesson,
  SmsResult,
  Trip,
  TripLog,
} from '../models';
import { toSeconds, toTenths } from '../numbers';

export type TripOpening = Pick<Trip, 'mode' | 'timeBand' | 'thresholdSec'>;

export type TripFact =
  | {
      kind: 'progress';
      thresholdSec: number;
      longestClosureMs: number;
      unseenMs: number;
    }
  /** The length so far of the closure that raised the last `alerts` alerts. */
  | { kind: 'closure'; ms: number; alerts: number }
  /** `smsRecipients` is null unless this alert escalates. */
  | { kind: 'alert'; smsRecipients: number | null }
  | { kind: 'dismissal'; delaySec: number; offsetChangeSec: number }
  | { kind: 'cue'; cue: 'slump' | 'break' }
  | { kind: 'sms'; result: SmsResult }
  | { kind: 'completed'; lesson: Lesson }
  | { kind: 'interrupted'; cause: Interruption };

/**
 * `atMs` counts monotonic time from the trip's start. Stored times are the
 * start plus that, so a clock changed mid-drive bends no duration.
 */
export type TripEntry = TripFact & { atMs: number };

export function openLog(
  id: string,
  start: Date,
  opening: TripOpening,
): TripLog {
  const trip: Trip = {
    ...opening,
    id,
    startedAt: start.toISOString(),
    endedAt: null,
    lastKnownAt: start.toISOString(),
    state: 'active',
    interruption: null,
    finalThresholdSec: opening.thresholdSec,
    alertCount: 0,
    longestClosureSec: 0,
    faceLostSec: 0,
    cues: [],
    smsStatus: 'none',
    smsSentAt: null,
    smsFailure: null,
    smsRecipients: 0,
    smsReached: 0,
    lesson: null,
    offsetChangeSec: 0,
  };
  return { trip, alerts: [] };
}

export function interrupt(
  { trip, alerts }: TripLog,
  cause: Interruption,
): TripLog {
  return {
    trip: {
      ...trip,
      state: 'interrupted',
      interruption: cause,
      endedAt: trip.lastKnownAt,
      lesson: { outcome: 'interrupted' },
    },
    alerts,
  };
}

export function addEntry(
  log: TripLog,
  entry: TripEntry,
  newId: () => string,
): TripLog {
  const { trip, alerts } = log;
  const at = new Date(
    Date.parse(trip.startedAt) + Math.round(entry.atMs),
  ).toISOString();
  const changed = (change: Partial<Trip>, newAlerts = alerts): TripLog => ({
    trip: { ...trip, ...change },
    alerts: newAlerts,
  });
  const lastAlerts = (count: number, change: Partial<AlertEvent>) =>
    alerts.map((alert, index) =>
      index < alerts.length - count ? alert : { ...alert, ...change },
    );

  switch (entry.kind) {
    case 'progress':
      return changed({
        lastKnownAt: at,
        finalThresholdSec: entry.thresholdSec,
        longestClosureSec: toSeconds(entry.longestClosureMs),
        faceLostSec: toSeconds(entry.unseenMs),
      });
    case 'closure':
      return changed(
        {},
        lastAlerts(entry.alerts, { closureSec: toSeconds(entry.ms) }),
      );
    case 'alert': {
      const { smsRecipients } = entry;
      const alert: AlertEvent = {
        id: newId(),
        tripId: trip.id,
        firedAt: at,
        closureSec: 0,
        dismissedAt: null,
        dismissDelaySec: null,
        triggeredSms: Boolean(smsRecipients),
      };
      const sms = smsRecipients === null ? {} : reportAtClaim(smsRecipients);
      return changed({ ...sms, alertCount: alerts.length + 1 }, [
        ...alerts,
        alert,
      ]);
    }
    case 'dismissal':
      return changed(
        {
          offsetChangeSec: toTenths(
            trip.offsetChangeSec + entry.offsetChangeSec,
          ),
        },
        lastAlerts(1, { dismissedAt: at, dismissDelaySec: entry.delaySec }),
      );
    case 'cue':
      return changed({ cues: [...trip.cues, { kind: entry.cue, at }] });
    case 'sms': {
      const report = reportOf(trip.smsRecipients, entry.result);
      return changed({
        ...report,
        smsSentAt: report.smsStatus === 'sent' ? at : null,
      });
    }
    case 'completed':
      return changed({ state: 'completed', endedAt: at, lesson: entry.lesson });
    case 'interrupted':
      return interrupt(log, entry.cause);
  }
}
