import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, useColors, type ColorName } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[TEXT_STYLES[variant], { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
