import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** Shortens a screen in the Settings sheet, so that its footer rides on the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  // The keyboard is measured in the window, and an iPhone's sheet starts lower.
  const sheetTop = useWindowDimensions().height - useSafeAreaFrame().height;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.max(0, sheetTop)}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
