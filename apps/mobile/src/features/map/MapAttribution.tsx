import { joinDetails } from '@airfield/domain/text/format';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { SPACING, useColors } from '../../ui/theme.ts';
import { BaseMapContext } from './baseMap.ts';

export function MapAttribution({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const colors = useColors();
  const { attributions } = use(BaseMapContext);
  if (attributions.length === 0) return null;
  return (
    <View style={[styles.label, { bottom: bottomInset + SPACING.xs, backgroundColor: colors.background }]}>
      <Text variant="tab" color="textSecondary">
        {joinDetails(...attributions)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: SPACING.md,
    maxWidth: '90%',
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
});
