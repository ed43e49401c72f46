import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardShown } from '~/hooks/useKeyboardShown';
import { useNotice } from '~/hooks/useNotice';
import { sizes, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

import { Callout } from '../kit';
import { column } from './column';
import { useScrollEdges } from './useScrollEdges';

export type Bars = { header?: ReactNode; footer?: ReactNode };
type Props = Bars & { children(scrolling: ScrollViewProps): ReactNode };

/** Holds a scrolling body between parts that stay put, clear of the system's bars. */
export function ScreenFrame({ header, footer, children }: Props) {
  const styles = useStyles();
  const notice = useNotice();
  const { moreAbove, moreBelow, listeners } = useScrollEdges();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const homeBar = useKeyboardShown() ? 0 : bottom;
  const end = { paddingBottom: homeBar + spacing.sm };
  const docked = Boolean(notice || footer);

  return (
    <View
      role="main"
      style={[
        styles.frame,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.header, moreAbove && styles.ruled]}>
        <View style={column.fixed}>{header}</View>
      </View>
      {children({
        ...listeners,
        contentContainerStyle: [column.scrolling, !docked && end],
      })}
      {docked && (
        <View style={[styles.dock, moreBelow && styles.ruled, end]}>
          <View style={[column.fixed, styles.stack]}>
            {notice && <Callout announced {...notice} />}
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.screen },
  header: { borderBottomWidth: sizes.hairline, borderColor: palette.screen },
  dock: {
    paddingTop: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderColor: palette.screen,
  },
  ruled: { borderColor: palette.line },
  stack: { gap: spacing.xs },
}));
