import { toAirportTime } from '@airfield/domain/time/airportTime';
import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import type { DateTimePickerProps } from '../coreServices.ts';

// The native picker shows a Date in the phone's zone, so wall-clock values are converted in that zone.
const PICKER_TIMEZONE = 'system';

type PickerMode = DateTimePickerProps['mode'];

function parseValue(value: string, mode: PickerMode): Date {
  return toAirportTime(
    mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`,
    PICKER_TIMEZONE,
  ).toJSDate();
}

function formatValue(date: Date, mode: PickerMode): string {
  return toAirportTime(date.toISOString(), PICKER_TIMEZONE).toFormat(
    mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm',
  );
}

/** Opens the dialog once. The library's component resets the user's selection whenever a callback prop changes. */
function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps): null {
  const confirmValue = useEffectEvent(onConfirm);
  const cancelPicker = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      is24Hour: true,
      onValueChange: (_event, date) => confirmValue(formatValue(date, mode)),
      onDismiss: () => cancelPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

function IosDateTimePicker({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseValue(value, mode));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(formatValue(date, mode))} />}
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

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
