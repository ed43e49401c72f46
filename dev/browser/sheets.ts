import { createStore } from 'zustand';

type Wording = { title: string; body: string };
type Option = { label: string; detail?: string; primary?: boolean };
export type Sheet = Wording & {
  quote?: string;
  options: (Option & { choose(): void })[];
};

/** What the operating system would show over the app, newest last. */
export const sheets = createStore<Sheet[]>(() => []);

/** Shows a sheet, and resolves to the value of the option that is tapped. */
export function ask<const Value>(
  wording: Wording,
  options: (Option & { value: Value })[],
): Promise<Value> {
  return new Promise((resolve) => {
    const sheet: Sheet = {
      ...wording,
      options: options.map(({ value, ...option }) => ({
        ...option,
        choose() {
          sheets.setState(
            (open) => open.filter((other) => other !== sheet),
            true,
          );
          resolve(value);
        },
      })),
    };
    sheets.setState((open) => [...open, sheet], true);
  });
}

export function confirm(wording: Wording, yes: string): Promise<boolean> {
  return ask(wording, [
    { label: yes, value: true, primary: true },
    { label: 'Not now', value: false },
  ]);
}
