import type { StoreApi } from 'zustand';

/** Makes the named fields of a store survive a reload. */
export function remember<State>(
  name: string,
  store: StoreApi<State>,
  fields: (keyof State)[],
): void {
  const key = `panel/${name}`;
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe((state) => {
    const kept = fields.map((field) => [field, state[field]]);
    localStorage.setItem(key, JSON.stringify(Object.fromEntries(kept)));
  });
}
