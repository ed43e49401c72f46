import { createContext, use } from 'react';

export type Size = { width: number; height: number };

export const AppSize = createContext<Size>({ width: 0, height: 0 });

/** A phone narrower than this has no room for ornament. */
const ROOMY_SIDE = 360;

export function useAppSize() {
  const { width, height } = use(AppSize);
  return {
    width,
    height,
    landscape: width > height,
    compact: Math.min(width, height) < ROOMY_SIDE,
  };
}
