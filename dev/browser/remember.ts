import type { StoreApi } from 'zustand';

/** Makes the named fields of a store survive a reload. */
export function remember<State>(
  name: string,
  store: StoreApi<State>,
  fields: (keyof State & string)[],
): void {
  const key = `panel/${name}`;
  try {
    store.setState({ ...JSON.parse(localStorage.getItem(key) ?? '{}') });
  } catch {
    console.warn(`${key} in localStorage is damaged, and was ignored.`);
  }

  let stored = JSON.stringify(store.getState(), fields);
  store.subscribe((state) => {
    const kept = JSON.stringify(state, fields);
    if (kept !== stored) localStorage.setItem(key, kept);
    stored = kept;
  });
}
