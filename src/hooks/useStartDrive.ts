import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '~/navigation/types';

import { useDrive } from './stores';

/** The navigator opens Drive by itself once the drive has begun. */
export function useStartDrive(): () => Promise<void> {
  const navigation = useNavigation<RootNavigation>();
  const start = useDrive((state) => state.start);
  return async () => {
    if ((await start()) === 'blocked') navigation.navigate('CameraBlocked');
  };
}
