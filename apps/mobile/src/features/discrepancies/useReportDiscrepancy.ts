import { getPin } from '@airfield/domain/discrepancies/rules';
import type { DiscrepancyFields } from '@airfield/domain/discrepancies/schemas';
import { getFieldPath } from '@airfield/domain/forms/fieldPath';
import { toPoint } from '@airfield/domain/geometry/positions';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { compact } from 'es-toolkit/array';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useLocator } from '../map/useLocator.ts';
import { discrepancyCollection } from './queries.ts';

/** `inspection` is the record of `fields.inspectionId`, where the phone has it. */
export function useReportDiscrepancy(): (
  id: string,
  fields: DiscrepancyFields,
  inspection?: Inspection,
) => boolean {
  const { createRecord } = useRecordMutations(discrepancyCollection);
  const { getLocationName } = useLocator();

  return (id, fields, inspection) => {
    const pin = getPin(fields);
    const performedAt = new Date().toISOString();
    const outageFields = { status: 'out_of_service', statusChangedAt: performedAt };
    return createRecord(
      { id, ...fields, performedAt },
      {
        status: 'new',
        locationName: pin && getLocationName(toPoint(pin).coordinates),
        fieldLabel: inspection && fields.fieldKey ? getFieldPath(inspection.fields, fields.fieldKey) : null,
        part139: inspection?.part139 ?? false,
        reportedAt: performedAt,
        workOrderId: null,
        dismissalReason: null,
        dismissedBy: null,
        dismissedAt: null,
        correctiveAction: null,
        correctedBy: null,
        correctedAt: null,
        comments: [],
        media: [],
      },
      {
        confirmation: 'Discrepancy reported',
        isUrgent: fields.severity === 'high',
        dependencyIds: compact([fields.inspectionId, fields.assetId]),
        sideEffects:
          fields.marksOutOfService && fields.assetId
            ? [{ type: 'update', entity: 'asset', recordId: fields.assetId, fields: outageFields }]
            : [],
      },
    );
  };
}
