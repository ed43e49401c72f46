import { createStore } from 'zustand';

import type { Clock } from '~/services/types';
import { remember } from './remember';

type Timer = { dueMs: number; run(): void; handle?: number };

/** Real time, which the panel can set and skip. */
export function createBrowserClock() {
  const controls = createStore(() => ({ wallOffsetMs: 0 }));
  remember('clock', controls, ['wallOffsetMs']);
  const timers = new Set<Timer>();
  let { wallOffsetMs } = controls.getState();
  let skippedMs = 0;

  const monotonicMs = () => performance.now() + skippedMs;

  function cancel(timer: Timer): void {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function arm(timer: Timer): void {
    clearTimeout(timer.handle);
    timer.handle = window.setTimeout(
      () => {
        runDueTimers();
        // A browser's timeout can be a fraction of a millisecond early.
        if (timers.has(timer)) arm(timer);
      },
      Math.ceil(timer.dueMs - monotonicMs()),
    );
  }

  function runDueTimers(): void {
    const nowMs = monotonicMs();
    const due = [...timers].filter(({ dueMs }) => dueMs <= nowMs);
    for (const timer of due.sort((a, b) => a.dueMs - b.dueMs)) {
      if (!timers.has(timer)) continue;
      cancel(timer);
      timer.run();
    }
  }

  const clock: Clock = {
    now: () => new Date(Date.now() + wallOffsetMs),
    monotonicMs,
    after(ms, run) {
      const timer = { dueMs: monotonicMs() + ms, run };
      timers.add(timer);
      arm(timer);
      return () => cancel(timer);
    },
  };

  return {
    ...clock,
    /** Moves the wall clock alone, as a phone's date setting does. Null is the real time. */
    set(time: Date | null): void {
      wallOffsetMs = time ? time.getTime() - Date.now() : 0;
      controls.setState({ wallOffsetMs });
    },
    /** Lets `ms` pass at once, a step at a time, with every timer in its turn. */
    skip(ms: number, stepMs: number, afterStep: () => void): void {
      for (let passedMs = 0; passedMs < ms; passedMs += stepMs) {
        skippedMs += stepMs;
        wallOffsetMs += stepMs;
        runDueTimers();
        afterStep();
      }
      timers.forEach(arm);
      controls.setState({ wallOffsetMs });
    },
  };
}
