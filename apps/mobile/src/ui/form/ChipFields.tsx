import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../Chip.tsx';
import { Row } from '../layout.tsx';
import type { Option } from '../OptionSheet.tsx';
import { SPACING } from '../theme.ts';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './useField.ts';

interface ChipGroupProps<Value> {
  /** Starts each chip's accessibility label. */
  label: string;
  role: 'radio' | 'checkbox';
  options: Option<Value>[];
  selectedValues: (Value | null)[];
  onPress: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  role,
  options,
  selectedValues,
  onPress,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row wrap style={{ rowGap: SPACING.sm }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role={role}
          label={option.label}
          accessibilityLabel={`${label}: ${option.label}`}
          isSelected={selectedValues.includes(option.value)}
          onPress={() => onPress(option.value)}
        />
      ))}
    </Row>
  );
}

type ChipFieldProps<Values extends FieldValues, Value> = FieldProps<Values> & { options: Option<Value>[] };

/** Chooses one value in one tap. Pressing the chosen chip clears the value to null. */
export function ChipField<Values extends FieldValues, Value>({
  options,
  ...props
}: ChipFieldProps<Values, Value>): ReactElement {
  const { value, setValue, frameProps } = useField<Values, Value | null>(props);
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup
        label={props.label}
        role="radio"
        options={options}
        selectedValues={[value]}
        onPress={(pressedValue) => setValue(pressedValue === value ? null : pressedValue)}
      />
    </FieldFrame>
  );
}

/** Chooses several values. `exclusiveValue`, such as "none", cannot be combined with the others. */
export function MultiChipField<Values extends FieldValues, Value>({
  options,
  exclusiveValue,
  ...props
}: ChipFieldProps<Values, Value> & { exclusiveValue?: Value }): ReactElement {
  const { value: values, setValue, frameProps } = useField<Values, Value[]>(props);

  function toggleValue(pressedValue: Value): void {
    const newValues = xor(values, [pressedValue]);
    const isExclusive = pressedValue === exclusiveValue;
    setValue(
      newValues.filter((value) => (isExclusive ? value === exclusiveValue : value !== exclusiveValue)),
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <ChipGroup
        label={props.label}
        role="checkbox"
        options={options}
        selectedValues={values}
        onPress={toggleValue}
      />
    </FieldFrame>
  );
}
