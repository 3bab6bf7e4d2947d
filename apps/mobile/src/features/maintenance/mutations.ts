import type { Meter, MeterReading, NewReading } from '@airfield/domain/maintenance/meterSchemas';
import type { PmSchedule } from '@airfield/domain/maintenance/schemas';
import { useServices } from '../../platform/services.ts';
import { useMembership } from '../../sync/airportContext.ts';
import { useEnqueueMutation } from '../../sync/useEnqueueMutation.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { pmScheduleCollection } from './queries.ts';

interface PmScheduleMutations {
  setPaused: (isPaused: boolean) => boolean;
  raiseWorkOrder: () => boolean;
  skipOccurrence: (reason: string) => boolean;
}

export function usePmScheduleMutations(schedule: PmSchedule): PmScheduleMutations {
  const { updateRecord, performAction } = useRecordMutations(pmScheduleCollection);
  return {
    setPaused: (isPaused) =>
      updateRecord(
        schedule,
        { isPaused },
        { confirmation: isPaused ? 'Schedule paused' : 'Schedule resumed' },
      ),
    raiseWorkOrder: () =>
      performAction(schedule, 'raise', {
        label: 'Raise work order',
        confirmation: 'Work order submitted for approval',
        optimisticFields: { dueOccurrence: null },
      }),
    skipOccurrence: (reason) =>
      performAction(schedule, 'skip', {
        label: 'Skip maintenance',
        confirmation: 'Skipped this time',
        body: { reason },
        optimisticFields: { dueOccurrence: null },
      }),
  };
}

interface MeterMutations {
  addReading: (reading: number, isReplacement: boolean) => boolean;
  removeReading: (readingId: string) => boolean;
}

/** A reading carries no version, so that it never conflicts with a colleague's. */
export function useMeterMutations(meter: Meter): MeterMutations {
  const { createId } = useServices();
  const { userId } = useMembership();
  const enqueueMutation = useEnqueueMutation();
  const target = { entity: 'meter', recordId: meter.id } as const;

  function addReading(reading: number, isReplacement: boolean): boolean {
    const body = {
      id: createId(),
      reading,
      isReplacement,
      performedAt: new Date().toISOString(),
    } satisfies NewReading;
    const unsentReading: MeterReading = { ...body, readAt: body.performedAt, readBy: userId };
    return enqueueMutation({
      ...target,
      method: 'POST',
      path: `/meters/${meter.id}/read`,
      body,
      changes: [{ ...target, type: 'append', fields: { readings: [unsentReading] } }],
      label: 'Meter reading',
      recordTitle: meter.name,
      confirmation: 'Reading saved',
    });
  }

  function removeReading(readingId: string): boolean {
    return enqueueMutation({
      ...target,
      method: 'POST',
      path: `/meters/${meter.id}/remove-reading`,
      body: { readingId },
      changes: [{ ...target, type: 'remove', fields: { readings: [{ id: readingId }] } }],
      label: 'Remove meter reading',
      recordTitle: meter.name,
      confirmation: 'Reading removed',
    });
  }

  return { addReading, removeReading };
}
