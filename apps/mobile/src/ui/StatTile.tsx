import { formatNumber } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, useColors, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface StatTileProps {
  label: string;
  /** Undefined while the value is not known. */
  value: number | string | undefined;
  /** Colors the icon, or else the value, unless the value is zero. */
  accent?: ColorName;
  /** An icon makes the tile large. */
  icon?: IconComponent;
  isLarge?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function StatTile({
  label,
  value,
  accent,
  icon,
  isLarge = Boolean(icon),
  isSelected,
  onPress,
}: StatTileProps): ReactElement {
  const colors = useColors();
  const valueText = typeof value === 'number' ? formatNumber(value) : value;
  const activeAccent = value ? accent : undefined;
  const tileProps = {
    'aria-label': `${label}: ${valueText ?? 'not loaded'}${isSelected ? ', selected' : ''}`,
    style: [
      styles.tile,
      {
        backgroundColor: isSelected ? colors.primaryTint : colors.surface,
        borderColor: isSelected ? colors.primary : colors.border,
      },
    ],
    children: (
      <>
        <Row justify="space-between" align="flex-start">
          <Text
            variant={isLarge ? 'largeTitle' : 'title'}
            color={icon ? undefined : activeAccent}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {valueText ?? '–'}
          </Text>
          {icon && <Icon icon={icon} size={22} color={activeAccent ?? 'textSecondary'} />}
        </Row>
        <Text variant={icon ? 'control' : 'caption'} style={styles.label}>
          {label}
        </Text>
      </>
    ),
  };
  return onPress ? (
    <Touchable {...tileProps} onPress={onPress} />
  ) : (
    <View accessible role="group" {...tileProps} />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
  // A label may use most of the right padding, so that two words fit a third of a narrow screen.
  label: { marginRight: -SPACING.sm },
});
