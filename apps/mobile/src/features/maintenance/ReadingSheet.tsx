import { newReadingSchema, type Meter } from '@airfield/domain/maintenance/meterSchemas';
import { formatNumber } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useDraftForm } from '../../sync/useDraftForm.ts';
import { Button } from '../../ui/Button.tsx';
import { NumberField } from '../../ui/form/NumberField.tsx';
import { SwitchField } from '../../ui/form/SwitchField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useMeterMutations } from './mutations.ts';

const readingFormSchema = z
  .object({ reading: newReadingSchema.shape.reading.nullable(), isReplacement: z.boolean() })
  .refine(({ reading }) => reading !== null, { path: ['reading'], error: 'Enter the reading.' });

/** The usage since the last reading makes a mistyped digit stand out. */
function describeUsage(lastReading: number, enteredReading: number | null, unit: string): string {
  return enteredReading !== null && enteredReading > lastReading
    ? `${formatNumber(enteredReading - lastReading)} ${unit} since the last reading, ${formatNumber(lastReading)}.`
    : `The last reading was ${formatNumber(lastReading)}.`;
}

export function ReadingSheet({ meter, onClose }: { meter: Meter; onClose: () => void }): ReactElement {
  const { addReading } = useMeterMutations(meter);
  const lastReading = meter.readings.at(-1)?.reading;
  const isLower = (reading: number | null): boolean => reading !== null && reading < (lastReading ?? 0);
  const { control, formState, submitWith } = useDraftForm({
    draftKey: `reading:${meter.id}`,
    schema: readingFormSchema.refine(({ reading, isReplacement }) => isReplacement || !isLower(reading), {
      path: ['reading'],
      error: `This is lower than the last reading, ${formatNumber(lastReading ?? 0)}. Check it, or confirm that the meter was replaced.`,
    }),
    defaultValues: { reading: null, isReplacement: false },
  });
  const [enteredReading, isConfirmed] = useWatch({ control, name: ['reading', 'isReplacement'] });
  const saveReading = submitWith(
    ({ reading }) => reading !== null && addReading(reading, isLower(reading)),
    onClose,
  );

  return (
    <Sheet
      title={meter.name}
      onClose={onClose}
      footer={<Button label="Save reading" onPress={saveReading} />}
    >
      <NumberField
        control={control}
        name="reading"
        label="Reading"
        kind="decimal"
        unit={meter.unit}
        hint={lastReading === undefined ? undefined : describeUsage(lastReading, enteredReading, meter.unit)}
      />
      {(formState.isSubmitted || isConfirmed) && isLower(enteredReading) && (
        <SwitchField
          control={control}
          name="isReplacement"
          label="The meter was replaced"
          hint="Usage carries on from the old meter."
        />
      )}
    </Sheet>
  );
}
