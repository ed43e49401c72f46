import { createStore } from 'zustand';

/** The app is in the foreground unless the panel or a hidden tab says otherwise. */
export function createForeground(tell: (inForeground: boolean) => void) {
  const controls = createStore(() => ({ sentAway: false }));
  const isIn = () => !document.hidden && !controls.getState().sentAway;
  let wasIn = isIn();

  function update(): void {
    if (isIn() === wasIn) return;
    wasIn = isIn();
    tell(wasIn);
  }
  controls.subscribe(update);
  document.addEventListener('visibilitychange', update);

  return {
    controls,
    isIn,
    /** How an app learns of a change in the system's settings. */
    comeBack(): void {
      if (isIn()) tell(true);
    },
  };
}
