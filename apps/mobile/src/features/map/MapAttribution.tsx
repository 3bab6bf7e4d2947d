import type { Bounds } from '@airfield/domain/geometry/bounds';
import { joinDetails } from '@airfield/domain/text/format';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { SPACING, useColors } from '../../ui/theme.ts';
import { BaseMapContext } from './baseMap.ts';
import type { MapFrame } from './viewport.ts';

const LABEL_HEIGHT = 20;
const CHARACTER_WIDTH = 6;

/** Returns an estimate of the label's screen area, as left, top, right and bottom. */
export function useAttributionBox({ width, height, bottomInset }: MapFrame): Bounds {
  const characterCount = joinDetails(...use(BaseMapContext).attributions).length;
  const bottom = height - bottomInset;
  return [width - SPACING.md - characterCount * CHARACTER_WIDTH, bottom - LABEL_HEIGHT, width, bottom];
}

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
