import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const TAG_HEIGHT = 36;

/** One chosen value of several. Pressing it removes it. */
export function RemovableTag({ label, onRemove }: { label: string; onRemove: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`Remove ${label}`}
      hitSlop={{ top: (TOUCH_TARGET_SIZE - TAG_HEIGHT) / 2, bottom: (TOUCH_TARGET_SIZE - TAG_HEIGHT) / 2 }}
      onPress={onRemove}
      style={[styles.tag, { backgroundColor: colors.muted }]}
    >
      <Text variant="control" numberOfLines={1}>
        {label}
      </Text>
      <Icon icon={X} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: TAG_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
