import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout.tsx';
import { RowChevron } from './RowChevron.tsx';
import { Text } from './Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface ListRowProps {
  title: string;
  titleVariant?: 'rowTitle' | 'body';
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. It must not be a control if the row is one. */
  trailing?: ReactNode;
  /** Shown under the subtitle, such as a row of badges. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleVariant = 'rowTitle',
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column fill gap="xs">
        <Column gap="xxs">
          <Text variant={titleVariant} color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {children}
      </Column>
      {trailing === undefined && onPress ? <RowChevron /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
