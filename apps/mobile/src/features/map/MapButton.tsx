import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { RADIUS, TOUCH_TARGET_SIZE, useColors, type ColorName } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

/** Lifts a control off the map. */
export const FLOATING_STYLE = { borderRadius: RADIUS.control, boxShadow: '0 2px 10px rgba(9, 15, 25, 0.2)' };

interface MapButtonProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
  isBusy?: boolean;
  onPress: () => void;
}

export function MapButton({ icon, label, color, isBusy, onPress }: MapButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon icon={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...FLOATING_STYLE,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});
