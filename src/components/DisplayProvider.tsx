import { useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppSize, type Size } from '~/hooks/useAppSize';
import { SystemScheme } from '~/theme/useTheme';

/** Gives the screens the colour scheme and their room, which can be less than the window. */
export function DisplayProvider({ children }: { children: ReactNode }) {
  const [size, setSize] = useState<Size>(useSafeAreaFrame());
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <SystemScheme value={scheme}>
        <AppSize value={size}>{children}</AppSize>
      </SystemScheme>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
