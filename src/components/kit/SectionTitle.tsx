import { StyleSheet } from 'react-native';

import { spacing } from '~/theme/tokens';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text heading={2} variant="section" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs } });
