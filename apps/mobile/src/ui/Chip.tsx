import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** A `checkbox` or `radio` chip tells screen readers whether it is selected. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primaryTint : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="control" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, from screen edge to screen edge. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
