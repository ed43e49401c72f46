/** For a failure that must not stop the rest, and that the driver cannot mend. */
export const warnThat = (what: string) => (error: unknown) =>
  console.warn(what, error);
