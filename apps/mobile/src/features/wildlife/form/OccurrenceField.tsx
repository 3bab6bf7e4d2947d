import { getAirportDate, toInstant } from '@airfield/domain/time/airportTime';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { InstantField } from '../../../ui/form/DateFields.tsx';
import { DateTimeInput } from '../../../ui/form/DateTimeInput.tsx';
import { FieldFrame } from '../../../ui/form/FieldFrame.tsx';
import { useField } from '../../../ui/form/useField.ts';
import type { ControlProps, EventFormValues } from './useEventForm.ts';

/** Edits the date and time, or only the date while the time is not known. */
export function OccurrenceField({ control }: ControlProps): ReactElement {
  const clock = useAirportClock();
  const isTimeKnown = useWatch({ control, name: 'isTimeKnown' });
  return isTimeKnown ? (
    <InstantField control={control} name="occurredAt" label="When" clock={clock} />
  ) : (
    <OccurrenceDateField control={control} timezone={clock.timezone} />
  );
}

function OccurrenceDateField({ control, timezone }: ControlProps & { timezone: string }): ReactElement {
  const { value, setValue, isInvalid, frameProps } = useField<EventFormValues, string>({
    control,
    name: 'occurredAt',
    label: 'When',
  });
  const date = getAirportDate(value, timezone);
  return (
    <FieldFrame {...frameProps}>
      <DateTimeInput
        label="When date"
        mode="date"
        value={date}
        initialValue={date}
        isInvalid={isInvalid}
        onChange={(newDate) => setValue(toInstant(newDate, '00:00', timezone))}
      />
    </FieldFrame>
  );
}
