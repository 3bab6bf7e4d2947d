import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { FieldFrameProps } from './FieldFrame.tsx';

export interface FieldProps<Values extends FieldValues> extends Pick<
  FieldFrameProps,
  'label' | 'hint' | 'isOptional'
> {
  control: Control<Values, unknown, Values>;
  name: FieldPath<Values>;
}

interface Field<Value> {
  value: Value;
  setValue: (value: Value) => void;
  isInvalid: boolean;
  frameProps: FieldFrameProps;
}

/** Connects an input and its FieldFrame to one value of a form. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  isOptional,
}: FieldProps<Values>): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    setValue: field.onChange,
    isInvalid: fieldState.invalid,
    frameProps: { label, hint, isOptional, errorMessage: fieldState.error?.message, focusRef: field.ref },
  };
}
