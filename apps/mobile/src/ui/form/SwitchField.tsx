import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow.tsx';
import { useField, type FieldProps } from './useField.ts';

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, setValue } = useField<Values, boolean>(props);
  return <SwitchRow label={props.label} hint={props.hint} value={value} onChange={setValue} />;
}
