import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useDrive } from '~/hooks/stores';
import { useAppSize } from '~/hooks/useAppSize';
import { pictureIsFrozen } from '~/presentation/drive';
import { sizes, spacing } from '~/theme/tokens';

import { AlertOverlay } from './AlertOverlay';
import { Backdrop } from './Backdrop';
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
  const frozen = useDrive(({ view }) => pictureIsFrozen(view));
  const dim = useDim();
  // Nothing else may be pressed or read out until the driver has answered.
  if (ringing) return <AlertOverlay />;

  const covered = dim.on || frozen;
  const messages = <DriveMessages withSign={covered} />;

  return (
    <>
      <Backdrop covered={covered} />
      <SafeAreaView style={styles.dashboard}>
        {landscape && messages}
        <View style={landscape ? styles.side : styles.column}>
          <Counters />
          {!landscape && messages}
          <EyePanel />
          <View style={styles.controls}>
            <DimButton {...dim} />
            <EndDriveButton />
          </View>
        </View>
      </SafeAreaView>
      <SlumpCatcher />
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
  column: { flex: 1, maxWidth: sizes.content, gap: spacing.xs },
  side: { width: 304, justifyContent: 'space-between', gap: spacing.xxs },
  controls: { flexDirection: 'row', gap: spacing.xs },
});
