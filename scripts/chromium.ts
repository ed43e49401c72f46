import which from 'which';

/** The Chromium that the tests, the screenshots and the benchmark drive. */
export function chromiumPath(): string {
  const setting = process.env.CHROMIUM_PATH;
  const path = which.sync(setting || 'chromium', { nothrow: true });
  if (path) return path;
  throw new Error(
    setting
      ? `CHROMIUM_PATH is set to ${setting}, which is not a program.`
      : 'Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}
