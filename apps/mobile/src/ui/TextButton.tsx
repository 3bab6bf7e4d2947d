import type { ReactElement } from 'react';
import { Text } from './Text.tsx';
import { SPACING } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function TextButton({ label, accessibilityLabel, onPress }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} hitSlop={SPACING.lg} onPress={onPress}>
      <Text variant="bodyStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}
