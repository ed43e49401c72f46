import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~/theme/tokens';

/** Pushes its children apart on one line, and wraps them when text is large. */
export function Spread({ children }: { children: ReactNode }) {
  return <View style={styles.spread}>{children}</View>;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
});
