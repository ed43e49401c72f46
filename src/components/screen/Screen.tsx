import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '~/theme/tokens';

import { column } from './column';
import { ScreenFrame } from './ScreenFrame';

export function Screen({
  children,
  ...frame
}: ComponentProps<typeof ScreenFrame>) {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          column.scrolling,
          styles.stack,
          !frame.header && styles.headless,
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  headless: { paddingTop: spacing.md },
});
