import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon, Text } from '~/components/kit';
import { useDrive } from '~/hooks/stores';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAppSize } from '~/hooks/useAppSize';
import { ALARM_MESSAGE } from '~/presentation/drive';
import { spoken } from '~/presentation/message';
import { smsProgress } from '~/presentation/smsReport';
import { palettes } from '~/theme/colors';
import { spacing } from '~/theme/tokens';

import { AlarmFlash } from './AlarmFlash';
import { AwakeButton } from './AwakeButton';

export function AlertOverlay() {
  const { landscape, compact } = useAppSize();
  const dismissAlarm = useDrive((state) => state.dismissAlarm);
  const progress = useDrive((state) => state.sms);
  const sms = progress && smsProgress(progress);
  const showsSign = !sms || !compact;
  useAnnouncement(
    (sms ? [ALARM_MESSAGE, sms] : [ALARM_MESSAGE]).map(spoken).join(' '),
  );

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <AlarmFlash />
      <SafeAreaView style={[styles.halves, landscape && styles.sideBySide]}>
        <View role="alert" style={styles.words}>
          {showsSign && (
            <Icon name={ALARM_MESSAGE.icon} color="onAlarm" size={68} />
          )}
          <Text heading={1} variant="shout" color="onAlarm" centered>
            {ALARM_MESSAGE.title}
          </Text>
          <Text
            variant={compact ? 'section' : 'title'}
            color="onAlarm"
            centered
          >
            {ALARM_MESSAGE.detail}
          </Text>
          {sms && (
            <View style={styles.sms}>
              <Icon name={sms.icon} color="onAlarm" />
              <View style={styles.smsWords}>
                <Text variant="bodyStrong" color="onAlarm">
                  {sms.title}
                </Text>
                {sms.detail !== undefined && (
                  <Text variant="detail" color="onAlarm">
                    {sms.detail}
                  </Text>
                )}
              </View>
            </View>
          )}
        </View>
        <AwakeButton onPress={dismissAlarm} />
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: palettes.dark.alarm },
  halves: { flex: 1, gap: spacing.sm, padding: spacing.md },
  sideBySide: { flexDirection: 'row' },
  words: {
    flex: 1.15,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  sms: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: palettes.dark.scrim,
    borderRadius: 20,
  },
  smsWords: { flexShrink: 1 },
});
