import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Icon } from '../Icon.tsx';
import type { TextInputProps } from '../TextInput.tsx';
import { SPACING } from '../theme.ts';
import { Touchable } from '../Touchable.tsx';
import { TextField } from './TextField.tsx';
import type { FieldProps } from './useField.ts';

export function PasswordField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<TextInputProps, 'autoComplete' | 'onSubmitEditing'>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const toggleButton = (
    <Touchable
      aria-label={isVisible ? 'Hide characters' : 'Show characters'}
      hitSlop={SPACING.lg}
      onPress={() => setIsVisible(!isVisible)}
    >
      <Icon icon={isVisible ? EyeOff : Eye} color="textSecondary" />
    </Touchable>
  );
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggleButton}
    />
  );
}
