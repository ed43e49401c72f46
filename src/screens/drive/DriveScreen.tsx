import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '~/hooks/useRuntime';
import { palettes } from '~/theme/colors';
import { InCar } from '~/theme/useTheme';

import { Dashboard } from './Dashboard';

/** Subscribes to nothing, so that no change of state can re-render the camera. */
export function DriveScreen() {
  const { camera, device } = useRuntime().services;
  useEffect(() => device.keepScreenOn(), [device]);

  return (
    <InCar value>
      <View role="main" style={styles.screen}>
        <StatusBar style="light" />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <camera.Preview />
        </View>
        <Dashboard />
      </View>
    </InCar>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.screen },
});
