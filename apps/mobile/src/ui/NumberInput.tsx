import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text } from './Text.tsx';
import { TextInput } from './TextInput.tsx';

const KEYBOARD_TYPES = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  money: 'decimal-pad',
  // The numeric keypad of iOS has no minus sign.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

export interface NumberInputProps {
  label: string;
  /** The value of a `money` input is in cents. */
  kind?: keyof typeof KEYBOARD_TYPES;
  unit?: string;
  placeholder?: string;
  /** Null when empty, and NaN when the text is not a number, which number schemas refuse. */
  value: number | null;
  onChange: (value: number | null) => void;
  isInvalid?: boolean;
}

function parseNumber(text: string, isMoney: boolean): number | null {
  if (text.trim() === '') return null;
  // Keypads in many regions have a decimal comma, but "1,250" could also mean 1250.
  if (/,\d{3}$/.test(text)) return NaN;
  const number = Number(text.replace(',', '.'));
  return isMoney ? Math.round(number * 100) : number;
}

function formatValue(value: number | null, isMoney: boolean): string {
  if (value === null) return '';
  return isMoney ? (value / 100).toFixed(2) : String(value);
}

export function NumberInput({
  label,
  kind = 'integer',
  unit,
  placeholder,
  value,
  onChange,
  isInvalid,
}: NumberInputProps): ReactElement {
  const isMoney = kind === 'money';
  // The typed text is kept for as long as it means `value`, so that "1." does not turn into "1".
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseNumber(typedText, isMoney), value) ? typedText : formatValue(value, isMoney);

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseNumber(newText, isMoney));
  }

  return (
    <TextInput
      aria-label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      keyboardType={KEYBOARD_TYPES[kind]}
      isInvalid={isInvalid}
      trailing={unit ? <Text color="textSecondary">{unit}</Text> : null}
    />
  );
}
