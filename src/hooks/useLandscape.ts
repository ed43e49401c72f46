import { useSafeAreaFrame } from 'react-native-safe-area-context';

export function useLandscape(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height;
}
