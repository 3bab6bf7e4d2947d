import { WEEKDAY_LABELS, WEEKDAYS, type Weekday } from '@airfield/domain/schedules/recurrence';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface WeekdayPickerProps {
  selectedWeekdays: Weekday[];
  onPress: (weekday: Weekday) => void;
}

/** The seven days share one row at any width. */
export function WeekdayPicker({ selectedWeekdays, onPress }: WeekdayPickerProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs">
      {WEEKDAYS.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_LABELS[weekday]}
            aria-checked={isSelected}
            hitSlop={SPACING.xxs}
            onPress={() => onPress(weekday)}
            style={[
              styles.day,
              {
                backgroundColor: isSelected ? colors.primaryTint : colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          >
            <Text variant="label" color={isSelected ? 'primary' : 'text'} maxFontSizeMultiplier={1.4}>
              {WEEKDAY_LABELS[weekday].slice(0, 2)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
