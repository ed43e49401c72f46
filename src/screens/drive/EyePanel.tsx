import { StyleSheet, View } from 'react-native';

import { Pill } from '~/components/kit';
import { useDrive } from '~/hooks/stores';
import { chipBadge } from '~/presentation/chip';
import { STATUS_BADGES } from '~/presentation/drive';
import { spacing } from '~/theme/tokens';

import { EyeDot } from './EyeDot';
import { glass } from './glass';

export function EyePanel() {
  const status = useDrive(({ view }) => view?.status ?? 'not_watching');
  const threshold = useDrive(({ view }) => view?.threshold);
  return (
    <View style={[glass.panel, styles.panel]}>
      <View style={styles.eyes}>
        <EyeDot eye="leftEye" label="Left eye" />
        <EyeDot eye="rightEye" label="Right eye" />
      </View>
      <View style={styles.pills}>
        <View accessible role="heading" aria-level={1}>
          <Pill {...STATUS_BADGES[status]} />
        </View>
        {threshold && <Pill {...chipBadge(threshold)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  eyes: { flexDirection: 'row', justifyContent: 'space-evenly' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
});
