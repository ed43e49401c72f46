import type { Clock } from '~/services/types';

type Timer = { dueAt: number; run(): void };

/** A clock that moves only when it is told to. */
export function createSimulatedClock(start: Date) {
  let monotonicMs = 0;
  let wallOffsetMs = start.getTime();
  let timers: Timer[] = [];

  const clock: Clock = {
    now: () => new Date(wallOffsetMs + monotonicMs),
    monotonicMs: () => monotonicMs,
    after(ms, run) {
      const timer = { dueAt: monotonicMs + ms, run };
      timers = [...timers, timer].sort((a, b) => a.dueAt - b.dueAt);
      return () => {
        timers = timers.filter((other) => other !== timer);
      };
    },
  };

  /** Runs the first timer due by `untilMs`; with none, moves there and returns false. */
  function runNextTimer(untilMs: number): boolean {
    const timer = timers[0]?.dueAt <= untilMs ? timers.shift() : undefined;
    monotonicMs = Math.max(monotonicMs, timer?.dueAt ?? untilMs);
    timer?.run();
    return timer !== undefined;
  }

  return {
    ...clock,
    runNextTimer,
    advance(ms: number) {
      const untilMs = monotonicMs + ms;
      while (runNextTimer(untilMs));
    },
    /** Time passes and no timer fires, as in Android's background. */
    freezeFor(ms: number) {
      monotonicMs += ms;
    },
    setWallTime(time: Date) {
      wallOffsetMs = time.getTime() - monotonicMs;
    },
  };
}
