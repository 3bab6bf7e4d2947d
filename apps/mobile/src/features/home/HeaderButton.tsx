import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { DARK_COLORS, RADIUS, SIGN_COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const MAX_BADGE_COUNT = 99;

interface HeaderButtonProps {
  icon: IconComponent;
  label: string;
  badgeCount?: number;
  onPress: () => void;
}

/** An icon button for Home's dark header. */
export function HeaderButton({
  icon: Glyph,
  label,
  badgeCount = 0,
  onPress,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View aria-hidden>
        <Glyph size={24} color={DARK_COLORS.text} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="sign" allowFontScaling={false} style={{ color: SIGN_COLORS.black }}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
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
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: SIGN_COLORS.yellow,
  },
});
