import { useStore, type StoreApi } from 'zustand';

import type { Runtime } from '~/state/runtime';

import { useRuntime } from './useRuntime';

function hookFor<State>(pick: (runtime: Runtime) => StoreApi<State>) {
  return function useSlice<Slice>(select: (state: State) => Slice): Slice {
    return useStore(pick(useRuntime()), select);
  };
}

export const useAccess = hookFor(({ access }) => access);
export const useBaseline = hookFor(({ baseline }) => baseline);
export const useContacts = hookFor(({ contacts }) => contacts);
export const useDrive = hookFor(({ drive }) => drive);
export const useNotices = hookFor(({ notices }) => notices);
export const useSettings = hookFor(({ settings }) => settings);
export const useTrips = hookFor(({ trips }) => trips);
