import type { CustomAnswers } from '@airfield/domain/customFields/schemas';
import { isOnRunway } from '@airfield/domain/fod/rules';
import type { FodFields, FodReport } from '@airfield/domain/fod/schemas';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useLocator } from '../map/useLocator.ts';
import { fodCollection } from './queries.ts';

interface FodMutations {
  createReport: (id: string, fields: FodFields & CustomAnswers) => boolean;
  editReport: (report: FodReport, fields: FodFields) => boolean;
  markRemoved: (report: FodReport) => boolean;
}

export function useFodMutations(): FodMutations {
  const { createRecord, updateRecord } = useRecordMutations(fodCollection);
  const { getLocationName } = useLocator();

  return {
    createReport: (id, { customFields, ...fields }) =>
      createRecord(
        { id, ...fields },
        {
          locationName: fields.location && getLocationName(fields.location.coordinates),
          customFields,
          media: [],
        },
        { isUrgent: isOnRunway(fields) },
      ),

    editReport: (report, fields) =>
      updateRecord(report, fields, { isUrgent: isOnRunway(fields) && !isOnRunway(report) }),

    markRemoved: (report) =>
      updateRecord(
        report,
        { removed: true, removedAt: new Date().toISOString() },
        { label: 'Mark removed', confirmation: 'Debris removed' },
      ),
  };
}
