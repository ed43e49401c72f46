import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppSize, type Size } from '~/hooks/useAppSize';

/** Measures the app's own room, which can be less than its window. */
export function AppSizeProvider({ children }: { children: ReactNode }) {
  const [size, setSize] = useState<Size>(useSafeAreaFrame());
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <AppSize value={size}>{children}</AppSize>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
