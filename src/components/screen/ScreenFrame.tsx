import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

import { Notices } from '../Notices';
import { column } from './column';

type Props = { header?: ReactNode; footer?: ReactNode; children: ReactNode };

/** Holds a scrolling body between parts that stay put, clear of the system's bars. */
export function ScreenFrame({ header, footer, children }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.frame}>
      {header && <View style={column.fixed}>{header}</View>}
      {children}
      <Notices style={[column.fixed, styles.docked]} />
      {footer && <View style={[column.fixed, styles.docked]}>{footer}</View>}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.screen },
  docked: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
