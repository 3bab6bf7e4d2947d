import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** A Pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({
  style,
  ...props
}: PressableProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, props.disabled && { opacity: 0.45 }]}
    />
  );
}
