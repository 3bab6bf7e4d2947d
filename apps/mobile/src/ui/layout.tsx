import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName } from './theme.ts';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, padding, align, justify, fill, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        {
          gap: gap && SPACING[gap],
          padding: padding && SPACING[padding],
          alignItems: align,
          justifyContent: justify,
        },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap', rowGap: SPACING.xs }, style]}
    />
  );
}
