import { formatDate } from '@airfield/domain/time/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { PickerButton } from './PickerButton.tsx';

interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  /** Where the picker starts while `value` is null. */
  initialValue: string;
  isInvalid?: boolean;
  onChange: (value: string) => void;
}

/** A button that opens the platform's date or time picker. */
export function DateTimeInput({
  label,
  mode,
  value,
  initialValue,
  isInvalid,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(newValue: string): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value && mode === 'date' ? formatDate(value, 'utc') : value}
        placeholder={`Choose a ${mode}`}
        icon={mode === 'date' ? Calendar : Clock}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value || initialValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
