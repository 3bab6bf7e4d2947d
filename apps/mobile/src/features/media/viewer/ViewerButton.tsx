import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconComponent } from '../../../ui/Icon.tsx';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { OVERLAY_COLORS } from '../overlayColors.ts';

interface ViewerButtonProps {
  icon: IconComponent;
  label: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ViewerButton({
  icon: Glyph,
  label,
  isBusy,
  isDisabled,
  onPress,
}: ViewerButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={OVERLAY_COLORS.text} />
      ) : (
        <Glyph size={24} color={OVERLAY_COLORS.text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
