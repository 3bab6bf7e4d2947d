import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Option } from './OptionSheet.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  // With enlarged text, shrinking the segments would break their words.
  const flexWrap = useWindowDimensions().fontScale > 1 ? 'wrap' : 'nowrap';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { flexWrap, backgroundColor: colors.muted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && [styles.selected, { backgroundColor: colors.raised }]]}
          >
            <Text
              variant={isSelected ? 'label' : 'control'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  selected: { boxShadow: '0 1px 3px rgba(9, 15, 25, 0.16)' },
});
