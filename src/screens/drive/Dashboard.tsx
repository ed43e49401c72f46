import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useDrive } from '~/hooks/stores';
import { useAppSize } from '~/hooks/useAppSize';
import { palettes } from '~/theme/colors';
import { sizes, spacing } from '~/theme/tokens';

import { AlertOverlay } from './AlertOverlay';
import { Counters } from './Counters';
import { DimButton } from './DimButton';
import { DriveMessages } from './DriveMessages';
import { EndDriveButton } from './EndDriveButton';
import { EyePanel } from './EyePanel';
import { SlumpCatcher } from './SlumpCatcher';
import { useDim } from './useDim';

/** All that lies over the camera's picture. */
export function Dashboard() {
  const { landscape } = useAppSize();
  const ringing = useDrive(({ view }) => view?.alarmRinging ?? false);
  const dim = useDim();

  return (
    <>
      <SafeAreaView
        aria-hidden={ringing}
        style={[styles.dashboard, dim.on && styles.dimmed]}
      >
        {landscape && <DriveMessages />}
        <View style={landscape ? styles.side : styles.column}>
          <Counters />
          {!landscape && <DriveMessages />}
          <EyePanel />
          <View style={styles.controls}>
            <DimButton {...dim} />
            <EndDriveButton />
          </View>
        </View>
      </SafeAreaView>
      {ringing ? <AlertOverlay /> : <SlumpCatcher />}
    </>
  );
}

const styles = StyleSheet.create({
  dashboard: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  dimmed: { backgroundColor: palettes.dark.blackout },
  column: { flex: 1, maxWidth: sizes.content, gap: spacing.xs },
  side: { width: 304, justifyContent: 'space-between', gap: spacing.xxs },
  controls: { flexDirection: 'row', gap: spacing.xs },
});
