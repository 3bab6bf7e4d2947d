import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Chip } from './Chip.tsx';
import { OptionSheet, type Option } from './OptionSheet.tsx';

interface SelectChipProps<Value> {
  title: string;
  /** An option whose value is null turns the filter off. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Defaults to whether `value` is not null. */
  isSelected?: boolean;
}

/** A filter chip that opens a sheet of options. */
export function SelectChip<Value>({
  title,
  options,
  value,
  onChange,
  isSelected = value !== null,
}: SelectChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const optionLabel = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={value === null ? title : optionLabel}
        accessibilityLabel={`${title}: ${optionLabel}`}
        trailingIcon={ChevronDown}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
