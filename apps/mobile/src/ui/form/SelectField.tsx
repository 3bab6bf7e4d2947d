import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { OptionSheet, type Option } from '../OptionSheet.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { PickerButton } from './PickerButton.tsx';
import { useField, type FieldProps } from './useField.ts';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: Option<Value>[];
  placeholder: string;
}

export function SelectField<Values extends FieldValues, Value>({
  options,
  placeholder,
  ...props
}: SelectFieldProps<Values, Value>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, Value>(props);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <PickerButton
        label={props.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
