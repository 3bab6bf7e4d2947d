import { formatCount, joinDetails } from '@airfield/domain/text/format';
import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';

export interface BinSummary {
  bin: Bin;
  /** A bin without visible parts may hold those of another scope, so it is not called empty. */
  partCount: number;
  hasLowStock: boolean;
  isHighlighted: boolean;
}

export function describeBin({ bin, partCount, hasLowStock, isHighlighted }: BinSummary): string {
  return joinDetails(
    `Bin ${bin.name}`,
    partCount > 0 && formatCount(partCount, 'part'),
    hasLowStock && 'low stock',
    isHighlighted && 'match',
  );
}

export function BinTile({ summary, isRaised }: { summary: BinSummary; isRaised?: boolean }): ReactElement {
  const { bin, partCount, hasLowStock, isHighlighted } = summary;
  const colors = useColors();
  const textColor = isHighlighted ? 'onPrimary' : undefined;
  const stockColor = hasLowStock ? colors.dangerTint : colors.surface;
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor: isHighlighted ? colors.primary : stockColor,
          borderColor: isRaised ? colors.primary : colors.border,
        },
        isRaised && styles.raised,
      ]}
    >
      <Text
        variant="heading"
        color={partCount > 0 ? textColor : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {bin.name}
      </Text>
      {partCount > 0 && (
        <Text variant="caption" color={textColor} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {formatCount(partCount, 'part')}
        </Text>
      )}
      {hasLowStock && (
        <Text variant="badge" color={textColor ?? 'danger'} maxFontSizeMultiplier={1.1}>
          Low
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  raised: { transform: [{ scale: 1.08 }], boxShadow: '0 6px 16px rgba(9, 15, 25, 0.3)' },
});
