import { createStore, type StoreApi } from 'zustand';

/** Either one keeps the drawn driver's eyes shut. */
export const drawnDriver = createStore(() => ({
  keyHeld: false,
  dozing: false,
}));

export function eyesAreShut(): boolean {
  const { keyHeld, dozing } = drawnDriver.getState();
  return keyHeld || dozing;
}

export function listenForCloseKey(): void {
  function follow({ type, key, ctrlKey, metaKey }: KeyboardEvent): void {
    if (key !== 'c' && key !== 'C') return;
    drawnDriver.setState({
      keyHeld: type === 'keydown' && !ctrlKey && !metaKey,
    });
  }
  // Text fields keep their keys from bubbling.
  addEventListener('keydown', follow, { capture: true });
  addEventListener('keyup', follow, { capture: true });
  // A key that is let go in another window is never heard of.
  addEventListener('blur', () => drawnDriver.setState({ keyHeld: false }));
}

export function wakeWhenShaken(
  vibrator: Pick<StoreApi<{ looping: boolean }>, 'subscribe'>,
): void {
  vibrator.subscribe(({ looping }) => {
    if (looping) drawnDriver.setState({ dozing: false });
  });
}
