import { useEffect, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radii, spacing } from '~/theme/tokens';
import { themedStyles } from '~/theme/useTheme';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  cancelTitle?: string;
  onCancel(): void;
  /** The choices, above Cancel. */
  children: ReactNode;
};

export function Dialog({
  title,
  message,
  cancelTitle = 'Cancel',
  onCancel,
  children,
}: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  // The second half of a double tap could land on "Delete".
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), motion.doubleTapMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <Card
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}
        >
          <Text heading={2} variant="title">
            {title}
          </Text>
          <Text variant="detail" color="detail">
            {message}
          </Text>
          <View style={[styles.choices, !ready && styles.inert]}>
            {children}
            <Button
              title={cancelTitle}
              variant="secondary"
              onPress={onCancel}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
  choices: { gap: spacing.xs, marginTop: spacing.sm },
  inert: { pointerEvents: 'none' },
}));
