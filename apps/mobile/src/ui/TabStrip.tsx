import { formatNumber } from '@airfield/domain/text/format';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Option } from './OptionSheet.tsx';
import { Text } from './Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

/** How much of the previous tab stays in view beside the selected one. */
const LEADING_INSET = 96;

interface TabStripProps<Value> {
  options: (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that scroll sideways and keep the selected one in view. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: TabStripProps<Value>): ReactElement {
  const colors = useColors();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : 'transparent' }]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'primary' : 'textSecondary'}>
              {option.count === undefined ? option.label : `${option.label} ${formatNumber(option.count)}`}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.xs, borderBottomWidth: 1 },
  content: { gap: SPACING.lg + SPACING.xs, paddingHorizontal: SPACING.lg },
  tab: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
