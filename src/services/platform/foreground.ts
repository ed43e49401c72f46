import { AppState } from 'react-native';

import type { Cancel } from '~/services/types';

/** Under Control Centre or a call banner iOS says `inactive`, and the camera runs on. */
export const isInForeground = () => AppState.currentState !== 'background';

export function onForegroundChange(
  listener: (inForeground: boolean) => void,
): Cancel {
  let inForeground = isInForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (inForeground === isInForeground()) return;
    inForeground = !inForeground;
    listener(inForeground);
  });
  return () => subscription.remove();
}
