/** LiteRT logs its progress to stderr too, where it would pass for errors. */
export function printErr(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}
