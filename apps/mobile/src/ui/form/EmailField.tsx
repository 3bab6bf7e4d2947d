import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from '../TextInput.tsx';
import { TextField } from './TextField.tsx';
import type { FieldProps } from './useField.ts';

export function EmailField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'> & Pick<TextInputProps, 'autoComplete'>,
): ReactElement {
  return (
    <TextField
      label="E-mail"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
