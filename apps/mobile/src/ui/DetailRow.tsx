import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { SPACING } from './theme.ts';

/** A label with its value, as a row of a Card. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap="lg" align="flex-start" style={styles.row}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text align="right" selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
