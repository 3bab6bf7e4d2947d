import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../OptionSheet.tsx';
import { SegmentedControl } from '../SegmentedControl.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './useField.ts';

export function SegmentedField<Values extends FieldValues, Value>({
  options,
  ...props
}: FieldProps<Values> & { options: Option<Value>[] }): ReactElement {
  const { value, setValue, frameProps } = useField<Values, Value>(props);
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl label={props.label} options={options} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
