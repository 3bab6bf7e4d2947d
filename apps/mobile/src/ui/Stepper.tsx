import { capitalizeText } from '@airfield/domain/text/format';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { TextInput as NativeTextInput, StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconComponent } from './Icon.tsx';
import { Row } from './layout.tsx';
import { FONTS, RADIUS, TEXT_STYLES, TOUCH_TARGET_SIZE, useColors } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const BUTTON_SIZE = 40;
const DIGIT_WIDTH = 12;

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A whole number from `min` to `max` that can be stepped or typed. */
export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // Null unless the user is typing, when the text may be empty or out of range.
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? String(value);

  function changeText(newText: string): void {
    if (!/^\d*$/.test(newText) || Number(newText) > max) return;
    setTypedText(newText);
    if (newText !== '') onChange(Math.max(min, Number(newText)));
  }

  function renderButton(verb: string, icon: IconComponent, newValue: number): ReactElement {
    const stepValue = (): void => {
      setTypedText(null);
      onChange(newValue);
    };
    return (
      <Touchable
        aria-label={`${verb} ${label}`}
        disabled={newValue < min || newValue > max}
        hitSlop={(TOUCH_TARGET_SIZE - BUTTON_SIZE) / 2}
        onPress={stepValue}
        style={[styles.button, { backgroundColor: colors.muted }]}
      >
        <Icon icon={icon} />
      </Touchable>
    );
  }

  return (
    <Row gap="xs" style={styles.stepper}>
      {renderButton('Decrease', Minus, value - 1)}
      <NativeTextInput
        aria-label={capitalizeText(label)}
        value={text}
        onChangeText={changeText}
        onBlur={() => setTypedText(null)}
        keyboardType="number-pad"
        selectTextOnFocus
        style={[
          styles.input,
          { color: colors.text, width: Math.max(3, text.length) * DIGIT_WIDTH * fontScale },
        ]}
      />
      {renderButton('Increase', Plus, value + 1)}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 0 },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontFamily: FONTS.semibold,
    fontSize: TEXT_STYLES.heading.fontSize,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
