import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from '../TextInput.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './useField.ts';

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FieldProps<Values> & Partial<TextInputProps>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, string | null>({
    control,
    name,
    label,
    hint,
    isOptional,
  });
  return (
    <FieldFrame {...frameProps}>
      <TextInput
        aria-label={label}
        {...inputProps}
        value={value ?? ''}
        onChangeText={setValue}
        isInvalid={isInvalid}
      />
    </FieldFrame>
  );
}
