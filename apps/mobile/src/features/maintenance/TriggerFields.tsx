import { INTERVAL_BASIS_LABELS, type PmScheduleFields } from '@airfield/domain/maintenance/schemas';
import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { DateField } from '../../ui/form/DateFields.tsx';
import { NumberField } from '../../ui/form/NumberField.tsx';
import { SegmentedField } from '../../ui/form/SegmentedField.tsx';
import { SelectField } from '../../ui/form/SelectField.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { meterCollection } from './queries.ts';

/** When a schedule falls due: by date, by meter, by whichever comes first, or once. */
export function TriggerFields({
  control,
}: {
  control: Control<PmScheduleFields, unknown, PmScheduleFields>;
}): ReactElement {
  const clock = useAirportClock();
  const { data: meters = [] } = useActiveRecords(meterCollection);
  const [intervalDays, nextDue, meterId, assetId] = useWatch({
    control,
    name: ['intervalDays', 'nextDue', 'meterId', 'assetId'],
  });
  const meterOptions = sortBy(meters, [(meter) => meter.assetId !== assetId, 'name']).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <>
      <NumberField
        control={control}
        name="intervalDays"
        label="Repeat every"
        unit="days"
        isOptional
        hint={
          intervalDays === null && meterId === null
            ? 'Without an interval or a meter, it is due once.'
            : undefined
        }
      />
      {intervalDays !== null && (
        <SegmentedField
          control={control}
          name="intervalBasis"
          label="Counted from"
          options={toOptions(INTERVAL_BASIS_LABELS)}
        />
      )}
      <DateField
        control={control}
        name="nextDue"
        label="Next due"
        hint={
          intervalDays !== null && nextDue === null
            ? 'Without a date, it is one interval from today.'
            : undefined
        }
        isOptional
        clock={clock}
      />
      {(intervalDays !== null || nextDue !== null) && (
        <NumberField
          control={control}
          name="leadDays"
          label="Lead time"
          hint="The work order is raised this long before the due date."
          unit="days"
        />
      )}
      <SelectField
        control={control}
        name="meterId"
        label="Meter"
        hint="With a date and a meter, whichever comes first wins."
        isOptional
        placeholder="No meter"
        options={[{ value: null, label: 'No meter' }, ...meterOptions]}
      />
      {meterId !== null && (
        <NumberField
          control={control}
          name="meterThreshold"
          label="Usage between services"
          kind="decimal"
          unit={meters.find(({ id }) => id === meterId)?.unit}
        />
      )}
    </>
  );
}
