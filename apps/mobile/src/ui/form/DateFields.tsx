import { getAirportDate, toInstant } from '@airfield/domain/time/airportTime';
import { formatTime, type AirportClock } from '@airfield/domain/time/format';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Row } from '../layout.tsx';
import { DateTimeInput } from './DateTimeInput.tsx';
import { FieldFrame } from './FieldFrame.tsx';
import { useField, type FieldProps } from './useField.ts';

const END_OF_WORKDAY = '17:00';

type DateFieldProps<Values extends FieldValues> = FieldProps<Values> & { clock: AirportClock };

/** Edits a `YYYY-MM-DD` date. An optional one can be cleared to null. */
export function DateField<Values extends FieldValues>({
  clock,
  ...props
}: DateFieldProps<Values>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, string | null>(props);
  return (
    <FieldFrame {...frameProps} onClear={value ? () => setValue(null) : undefined}>
      <DateTimeInput
        label={props.label}
        mode="date"
        value={value}
        initialValue={getAirportDate(clock.now, clock.timezone)}
        isInvalid={isInvalid}
        onChange={setValue}
      />
    </FieldFrame>
  );
}

/** Edits an instant as a date and a time at the airport. An optional one can be cleared to null. */
export function InstantField<Values extends FieldValues>({
  clock: { now, timezone },
  ...props
}: DateFieldProps<Values>): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<Values, string | null>(props);
  const date = getAirportDate(value ?? now, timezone);
  const time = value ? formatTime(value, timezone) : END_OF_WORKDAY;
  return (
    <FieldFrame {...frameProps} onClear={value ? () => setValue(null) : undefined}>
      <Row>
        <View style={{ flex: 3 }}>
          <DateTimeInput
            label={`${props.label} date`}
            mode="date"
            value={value && date}
            initialValue={date}
            isInvalid={isInvalid}
            onChange={(newDate) => setValue(toInstant(newDate, time, timezone))}
          />
        </View>
        {value ? (
          <View style={{ flex: 2, minWidth: 104 }}>
            <DateTimeInput
              label={`${props.label} time`}
              mode="time"
              value={time}
              initialValue={time}
              isInvalid={isInvalid}
              onChange={(newTime) => setValue(toInstant(date, newTime, timezone))}
            />
          </View>
        ) : null}
      </Row>
    </FieldFrame>
  );
}
