import { toAirportTime } from '@airfield/domain/time/airportTime';
import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import type { DateTimePickerProps } from '../coreServices.ts';

// The native picker shows a Date in the phone's zone, so wall-clock values are converted in that zone.
const PICKER_TIMEZONE = 'system';

export function DeviceDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() =>
    toAirportTime(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`, PICKER_TIMEZONE).toJSDate(),
  );

  function confirmDate(selectedDate: Date): void {
    onConfirm(
      toAirportTime(selectedDate.toISOString(), PICKER_TIMEZONE).toFormat(
        mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm',
      ),
    );
  }

  // Android's picker is a dialog with its own buttons; iOS's is an inline view.
  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        mode={mode}
        value={date}
        is24Hour
        onValueChange={(_event, selectedDate) => confirmDate(selectedDate)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => confirmDate(date)} />}
    >
      <NativeDateTimePicker
        mode={mode}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // iOS takes the 24-hour format from the locale.
        locale={mode === 'time' ? 'en_GB' : undefined}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </Sheet>
  );
}
