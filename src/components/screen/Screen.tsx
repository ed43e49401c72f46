import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '~/theme/tokens';

import { Scroller } from '../kit';
import { ScreenFrame, type Bars } from './ScreenFrame';

export function Screen({ children, ...bars }: Bars & { children: ReactNode }) {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScreenFrame {...bars}>
      {(scrolling) => (
        <ScrollView
          {...scrolling}
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            scrolling.contentContainerStyle,
            styles.stack,
            !bars.header && styles.headless,
          ]}
        >
          <Scroller value={scroller}>{children}</Scroller>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  headless: { paddingTop: spacing.md },
});
