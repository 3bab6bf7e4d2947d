import type { DateTimePickerProps } from '@airfield/mobile/src/platform/coreServices.ts';
import { Button } from '@airfield/mobile/src/ui/Button.tsx';
import { Sheet } from '@airfield/mobile/src/ui/Sheet.tsx';
import { SPACING, TEXT_STYLES, useIsDarkTheme } from '@airfield/mobile/src/ui/theme.ts';
import { useState, type ReactElement } from 'react';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [inputValue, setInputValue] = useState(value);
  const colorScheme = useIsDarkTheme() ? 'dark' : 'light';
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(inputValue || value)} />}
    >
      <input
        aria-label={title}
        type={mode}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
        style={{ ...TEXT_STYLES.input, padding: SPACING.md, colorScheme }}
      />
    </Sheet>
  );
}
