import type { Inspection, InspectionStatus } from '@airfield/domain/inspections/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { compareInstants } from '@airfield/domain/time/airportTime';
import { formatDay, formatTime } from '@airfield/domain/time/format';
import { compact, uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { useActiveRecords } from '../../../sync/useActiveRecords.ts';
import { useRecord } from '../../../sync/useRecord.ts';
import { useRecordHistory } from '../../../sync/useRecordHistory.ts';
import { SelectField } from '../../../ui/form/SelectField.tsx';
import { inspectionCollection } from '../../inspections/queries.ts';
import type { WorkOrderFieldProps } from './workOrderFormSchema.ts';

const STARTED_STATUSES: InspectionStatus[] = ['in_progress', 'submitted', 'reviewed'];

function isStarted({ status }: Inspection): boolean {
  return STARTED_STATUSES.includes(status);
}

/** Offers the most recent inspections; offline, those that are on the phone. */
export function LinkedInspectionField({ control }: WorkOrderFieldProps): ReactElement {
  const clock = useAirportClock();
  const { data: linkedInspection } = useRecord(
    inspectionCollection,
    useWatch({ control, name: 'inspectionId' }),
  );
  const { data: activeInspections = [] } = useActiveRecords(inspectionCollection);
  const { data: recentInspections = [] } = useRecordHistory(inspectionCollection, {
    query: { status: STARTED_STATUSES },
    matches: isStarted,
  });

  const inspections = compact([
    linkedInspection,
    ...activeInspections.filter(isStarted),
    ...recentInspections,
  ]);
  const options = uniqBy(inspections, ({ id }) => id)
    .sort((first, second) => compareInstants(second.dueAt, first.dueAt))
    .map(({ id, name, dueAt, part139 }) => ({
      value: id,
      label: `${name}, ${formatDay(dueAt, clock)}`,
      description: joinDetails(formatTime(dueAt, clock.timezone), part139 && 'Part 139'),
    }));
  return (
    <SelectField
      control={control}
      name="inspectionId"
      label="Linked inspection"
      isOptional
      placeholder="None"
      options={[{ value: null, label: 'None' }, ...options]}
    />
  );
}
