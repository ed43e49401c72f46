import { StyleSheet, View } from 'react-native';

import { Text } from '~/components/kit';
import { useDrive } from '~/hooks/stores';
import { EYE_WORDS } from '~/presentation/drive';
import { palettes } from '~/theme/colors';
import { spacing } from '~/theme/tokens';

type Props = { eye: 'leftEye' | 'rightEye'; label: string };

const DOT = 26;

/** One eye's state, by shape and word as well as colour. */
export function EyeDot({ eye, label }: Props) {
  const state = useDrive(({ view }) => view?.[eye] ?? 'unseen');
  const word = EYE_WORDS[state];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${word}`}
      style={styles.eye}
    >
      <View style={[styles.dot, styles[state]]} />
      <View>
        <Text variant="caption" color="detail">
          {label}
        </Text>
        <Text variant="bodyStrong">{word}</Text>
      </View>
    </View>
  );
}

const { good, errorMark, detail } = palettes.dark;

const styles = StyleSheet.create({
  // Wide enough for the longest word, so that a blink moves nothing.
  eye: {
    minWidth: 110,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  open: { backgroundColor: good },
  closed: { height: 7, backgroundColor: errorMark },
  unseen: { borderWidth: 2.5, borderStyle: 'dashed', borderColor: detail },
});
