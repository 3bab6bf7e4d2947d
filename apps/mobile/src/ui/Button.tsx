import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const VARIANTS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  muted: { background: 'muted', foreground: 'text' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  dangerFilled: { background: 'danger', foreground: 'onPrimary' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `filled` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  /** Keeps its natural width, for use inside a row of a list. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel,
  isCompact,
  isBusy,
  isDisabled,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? SPACING.xs : undefined}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isCompact ? styles.compact : { flexGrow: variant === 'muted' ? 1 : 4 },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={foreground} />
      )}
      <Text variant={isCompact ? 'bodyStrong' : 'rowTitle'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side, and wraps them where they do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE - 2 * SPACING.xs, gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
