const MINUTE_MS = 60_000;

/** An iPhone's 12- or 24-hour switch can override the locale, so read both forms. */
function readClockFace(time: Date) {
  const face = time.toLocaleTimeString('en-US');
  const [hour, minutes] = face.split(':').map(Number);
  const half = /[AP]M/i.exec(face)?.[0].toUpperCase();
  const hours = half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour % 24;
  return { hours, minutes };
}

/**
 * Hermes keeps the time zone that it started in, so after a border a Date's
 * hour is wrong. Locale formatting asks the system each time. It is slow, so it
 * is read once a minute.
 */
export function createLocalTime(): () => Date {
  let minuteRead = NaN;
  let face = { hours: 0, minutes: 0 };

  return () => {
    const now = new Date();
    const minute = Math.floor(now.getTime() / MINUTE_MS);
    if (minute !== minuteRead) face = readClockFace(now);
    minuteRead = minute;

    const { hours, minutes } = face;
    return Object.assign(now, {
      getHours: () => hours,
      getMinutes: () => minutes,
    });
  };
}
