import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { SIGN_COLORS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme.ts';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="lg" style={{ minHeight: TOUCH_TARGET_SIZE }}>
      <Column fill gap="xxs">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={SPACING.md}
        thumbColor={SIGN_COLORS.white}
        trackColor={{ true: colors.primary, false: colors.switchTrack }}
      />
    </Row>
  );
}
