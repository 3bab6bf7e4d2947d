import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { RADIUS, TOUCH_TARGET_SIZE, useColors, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** The screen's one filled button, such as "add" on a tab's list. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, isFilled && { backgroundColor: colors.primary }]}>
        <Icon icon={icon} size={24} color={isFilled ? 'onPrimary' : color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: 8, borderRadius: RADIUS.pill },
});
