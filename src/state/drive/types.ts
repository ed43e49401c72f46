import type { DriveView } from '~/domain/drive/view';
import type { SmsReport } from '~/domain/escalation/status';

/** `ready` is a composer's text that waits for the dismissal and a tap. */
export type SmsProgress = SmsReport & { pending: 'sending' | 'ready' | null };

export type LiveDrive = {
  /** Null when no drive is under way. Drive shows for exactly as long as this. */
  view: DriveView | null;
  /** Null until this drive escalates. */
  sms: SmsProgress | null;
  /** Set as `view` clears: the trip whose summary comes next. */
  finishedTripId: string | null;
};

export type DriveState = LiveDrive & {
  /**
   * Asks for the camera if need be, and starts no trip without it. A second
   * call joins the first.
   */
  start(): Promise<'started' | 'blocked'>;
  /** "I'm awake". */
  dismissAlarm(): void;
  /** Any tap on Drive, which silences a slump. */
  tap(): void;
  /** "End drive". A ringing alarm rings on until it is dismissed. */
  end(): void;
  /** Ends the drive audibly, as interrupted, when the app can no longer watch. */
  abort(): void;
};
