import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberInput, type NumberInputProps } from '../NumberInput.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './useField.ts';

export function NumberField<Values extends FieldValues>({
  kind,
  unit,
  placeholder,
  ...props
}: FieldProps<Values> & Pick<NumberInputProps, 'kind' | 'unit' | 'placeholder'>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, number | null>(props);
  return (
    <FieldFrame
      {...frameProps}
      errorMessage={
        isInvalid && Number.isNaN(value) ? 'Enter a number, such as 1250 or 12.5.' : frameProps.errorMessage
      }
    >
      <NumberInput
        label={props.label}
        kind={kind}
        unit={unit}
        placeholder={placeholder}
        value={value}
        onChange={setValue}
        isInvalid={isInvalid}
      />
    </FieldFrame>
  );
}
