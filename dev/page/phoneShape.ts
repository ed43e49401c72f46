import { createStore } from 'zustand';

import { remember } from '../browser/remember';

type PhoneShape = { size: 'usual' | 'small'; mount: 'portrait' | 'landscape' };

/** The phone on a wide window. A narrow window is itself the phone. */
export const phoneShape = createStore<PhoneShape>(() => ({
  size: 'usual',
  mount: 'portrait',
}));
remember('shape', phoneShape, ['size', 'mount']);

export function shapePageAsPhone(): void {
  const apply = (shape: PhoneShape) =>
    Object.assign(document.documentElement.dataset, shape);
  apply(phoneShape.getState());
  phoneShape.subscribe(apply);
}
