import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useDrive } from '~/hooks/stores';

/** During a drive, Android's back button would close the app and its camera. */
export function BackButtonGuard() {
  const driving = useDrive(({ view }) => view !== null);
  useEffect(() => {
    if (!driving || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => listener.remove();
  }, [driving]);
  return null;
}
