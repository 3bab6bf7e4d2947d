import {
  formatRrule,
  FREQUENCY_UNITS,
  LAST_MONTH_DAY,
  parseRecurrence,
  type Recurrence,
  type Weekday,
} from '@airfield/domain/schedules/recurrence';
import type { ScheduleFields } from '@airfield/domain/schedules/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { xor } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField } from '../../ui/form/useField.ts';
import { Row } from '../../ui/layout.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { Stepper } from '../../ui/Stepper.tsx';
import { Text } from '../../ui/Text.tsx';
import { WeekdayPicker } from './WeekdayPicker.tsx';

const FREQUENCY_OPTIONS = toOptions<Recurrence['frequency']>({
  DAILY: 'Daily',
  WEEKLY: 'Weekly',
  MONTHLY: 'Monthly',
});
const MAX_INTERVALS = { DAILY: 365, WEEKLY: 52, MONTHLY: 12 };

/** A later day would skip the shorter months. */
const MONTH_DAY_OPTIONS = [
  { value: LAST_MONTH_DAY, label: 'The last day' },
  ...range(1, 29).map((day) => ({ value: day, label: `Day ${day}` })),
];

function RecurrenceDetails({
  recurrence,
  onChange,
}: {
  recurrence: Recurrence;
  onChange: (rrule: string) => void;
}): ReactElement {
  const { frequency, interval, weekdays, monthDay } = recurrence;
  const changeRecurrence = (changes: Partial<Recurrence>): void =>
    onChange(formatRrule({ ...recurrence, ...changes }));

  function toggleWeekday(weekday: Weekday): void {
    const newWeekdays = xor(weekdays, [weekday]);
    if (newWeekdays.length > 0) changeRecurrence({ weekdays: newWeekdays });
  }

  return (
    <>
      <Row justify="space-between">
        <Text>
          Every{' '}
          {interval === 1 ? FREQUENCY_UNITS[frequency] : formatCount(interval, FREQUENCY_UNITS[frequency])}
        </Text>
        <Stepper
          label="interval"
          value={interval}
          min={1}
          max={MAX_INTERVALS[frequency]}
          onChange={(value) => changeRecurrence({ interval: value })}
        />
      </Row>
      {frequency === 'WEEKLY' && <WeekdayPicker selectedWeekdays={weekdays} onPress={toggleWeekday} />}
      {frequency === 'MONTHLY' && (
        <Row justify="space-between">
          <Text>Day of the month</Text>
          <SelectChip
            title="Day of the month"
            options={MONTH_DAY_OPTIONS}
            value={monthDay}
            onChange={(value) => changeRecurrence({ monthDay: value })}
          />
        </Row>
      )}
    </>
  );
}

/** Edits a schedule's `rrule` in plain words. */
export function RecurrenceField({
  control,
  startDate,
}: {
  control: Control<ScheduleFields, unknown, ScheduleFields>;
  startDate: string;
}): ReactElement {
  const {
    value: rrule,
    setValue,
    frameProps,
  } = useField<ScheduleFields, string>({ control, name: 'rrule', label: 'Repeats' });
  const recurrence = parseRecurrence(rrule, startDate);

  function changeFrequency(frequency: Recurrence['frequency']): void {
    if (frequency !== recurrence?.frequency) setValue(`FREQ=${frequency}`);
  }

  return (
    <FieldFrame
      {...frameProps}
      hint={recurrence ? undefined : 'These dates were set up outside this app. A choice here replaces them.'}
    >
      <SegmentedControl
        label="Repeats"
        options={FREQUENCY_OPTIONS}
        value={recurrence?.frequency ?? null}
        onChange={changeFrequency}
      />
      {recurrence && <RecurrenceDetails recurrence={recurrence} onChange={setValue} />}
    </FieldFrame>
  );
}
