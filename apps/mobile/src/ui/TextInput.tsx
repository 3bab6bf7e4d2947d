import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps as NativeTextInputProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE, useColors } from './theme.ts';

export interface TextInputProps extends NativeTextInputProps {
  'aria-label': string;
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The outline that text inputs and picker buttons share. */
export function useInputBoxStyle(isInvalid = false, isFocused = false): StyleProp<ViewStyle> {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: isInvalid ? colors.danger : validBorderColor },
  ];
}

export function TextInput({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={useInputBoxStyle(isInvalid, isFocused)}>
      {leading}
      <NativeTextInput
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={2}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, props.style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
