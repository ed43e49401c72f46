import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { DRIVE } from '~/domain/constants';
import { startDrive } from '~/domain/drive/lifecycle';
import { step } from '~/domain/drive/step';
import type {
  DriveEffect,
  DriveEvent,
  Outcome,
  Signal,
} from '~/domain/drive/types';
import { isOver, viewOf } from '~/domain/drive/view';
import { reportAtClaim, reportOf } from '~/domain/escalation/status';
import type { Cancel, Services } from '~/services/types';

import type { Stores } from '../stores';
import { createRecorder } from './recorder';
import { sendBatch } from './sendBatch';
import type { LiveDrive } from './types';

export type DriveContext = {
  services: Services;
  stores: Stores;
  playSignal(signal: Signal): void;
};

/** Runs one drive: feeds events to the rules and carries out their effects. */
export function runDrive(
  { services, stores, playSignal }: DriveContext,
  live: Pick<StoreApi<LiveDrive>, 'getState'> & {
    setState(change: Partial<LiveDrive>): void;
  },
): (event: DriveEvent) => void {
  const { camera, clock, device } = services;
  const { settings } = stores.settings.getState();
  const { baseline, setOffset } = stores.baseline.getState();
  const numbers = stores.contacts.getState().contacts.map(({ phone }) => phone);
  const recorder = createRecorder(stores.trips, services);
  const moment = () => ({ t: clock.monotonicMs(), wall: clock.now() });

  const started = startDrive(
    { settings, baseline, contactCount: numbers.length },
    moment(),
  );
  let { drive } = started;
  let onAlarmOff: (() => void) | null = null;
  let cancelTick = clock.after(DRIVE.tickMs, tick);
  const subscriptions: Cancel[] = [() => cancelTick()];

  function tick() {
    cancelTick = clock.after(DRIVE.tickMs, tick);
    dispatch({ type: 'tick' });
  }

  async function escalate(tripStart: number) {
    const waiting = services.sms.delivery === 'composer' ? 'ready' : 'sending';
    live.setState({
      sms: {
        ...reportAtClaim(numbers.length),
        pending: numbers.length > 0 ? waiting : null,
      },
    });
    if (numbers.length === 0) return;

    const result = await sendBatch(services, {
      numbers,
      includeLocation: settings.includeLocation,
      alarmIsOff: () =>
        drive.alarm
          ? new Promise((resolve) => (onAlarmOff = resolve))
          : Promise.resolve(),
    });
    recorder.record(tripStart, [
      { kind: 'sms', result, atMs: clock.monotonicMs() - tripStart },
    ]);
    // By now the screen may belong to the next drive.
    if (!isOver(drive))
      live.setState({
        sms: { ...reportOf(numbers.length, result), pending: null },
      });
  }

  function perform(effect: DriveEffect) {
    if (effect.type === 'open_trip')
      recorder.open(effect.tripStart, effect.opening);
    if (effect.type === 'record')
      recorder.record(effect.tripStart, effect.entries);
    if (effect.type === 'store_offset') setOffset(effect.offsetSec);
    if (effect.type === 'escalate') void escalate(effect.tripStart);
  }

  function show() {
    const view = viewOf(drive, clock.monotonicMs());
    if (!shallow(view, live.getState().view)) live.setState({ view });
  }

  function finish() {
    live.setState({
      view: null,
      sms: null,
      finishedTripId: recorder.lastTripId(),
    });
    subscriptions.splice(0).forEach((cancel) => cancel());
  }

  /** The driver hears and sees an outcome before anything is written. */
  function apply({ drive: next, effects }: Outcome) {
    drive = next;
    for (const effect of effects)
      if (effect.type === 'signal') playSignal(effect.signal);
    if (!isOver(drive)) show();
    effects.forEach(perform);
    if (isOver(drive)) finish();
    if (!drive.alarm) onAlarmOff?.();
  }

  function dispatch(event: DriveEvent) {
    if (!isOver(drive)) apply(step(drive, event, moment()));
  }

  apply(started);
  subscriptions.push(
    device.onForegroundChange((inForeground) =>
      dispatch({ type: inForeground ? 'tick' : 'left_foreground' }),
    ),
    camera.eyes.start({
      onSample: (sample) => dispatch({ type: 'sample', sample }),
      onFatal: () => dispatch({ type: 'fatal' }),
    }),
  );
  // A source that is already broken says so before it has been subscribed to.
  if (isOver(drive)) finish();
  return dispatch;
}
