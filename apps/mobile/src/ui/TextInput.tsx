import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps as NativeTextInputProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE, useColors } from './theme.ts';

/** False while a sheet opens. Android shows no keyboard for an input that takes focus before its modal window does. */
export const CanAutoFocusContext = createContext(true);

export interface TextInputProps extends NativeTextInputProps {
  'aria-label': string;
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
  autoFocus,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);
  const canAutoFocus = use(CanAutoFocusContext);
  const [isFocusDeferred] = useState(autoFocus && !canAutoFocus);

  useEffect(() => {
    if (isFocusDeferred && canAutoFocus) inputRef.current?.focus();
  }, [isFocusDeferred, canAutoFocus]);

  return (
    <View style={useInputBoxStyle(isInvalid, isFocused)}>
      {leading}
      <NativeTextInput
        ref={inputRef}
        autoFocus={autoFocus && !isFocusDeferred}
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
