/** Runs a script, and turns its failure into one line and a non-zero exit. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message.replace(/\s+/g, ' '));
    process.exit(1);
  });
}
