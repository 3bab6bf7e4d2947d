import type { Part } from '@airfield/domain/warehouse/schemas';
import type { NeededPart, WorkOrderPart } from '@airfield/domain/workOrders/costSchemas';
import type { WorkOrder, WorkOrderFields } from '@airfield/domain/workOrders/schemas';
import { compact, differenceBy } from 'es-toolkit/array';
import { useMembership } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { useReviewSteps } from '../reviewPolicies/queries.ts';
import { partCollection } from '../warehouse/queries.ts';
import { buildUnsentWorkOrder } from './buildUnsentWorkOrder.ts';
import { workOrderCollection } from './queries.ts';

interface WorkOrderEdits {
  createWorkOrder: (id: string, fields: WorkOrderFields) => boolean;
  editWorkOrder: (workOrder: WorkOrder, fields: Partial<WorkOrderFields>) => boolean;
}

/** Returns the `parts` that the server will derive from a new list of needed parts. */
function buildExpectedParts(
  currentParts: WorkOrderPart[],
  neededParts: NeededPart[],
  catalog: Part[],
): WorkOrderPart[] {
  const listedParts = neededParts.map(({ partId, quantityNeeded, note = '' }) => {
    const { name = 'Part', sku = '' } = catalog.find(({ id }) => id === partId) ?? {};
    const currentPart = currentParts.find((part) => part.partId === partId);
    return {
      partId,
      name,
      sku,
      quantityIssued: 0,
      issuedLots: [],
      costCents: 0,
      ...currentPart,
      quantityNeeded,
      note,
    };
  });
  const unlistedParts = differenceBy(currentParts, neededParts, (part) => part.partId)
    .filter((part) => part.quantityIssued > 0)
    .map((part) => ({ ...part, quantityNeeded: 0, note: '' }));
  return [...listedParts, ...unlistedParts];
}

function listDependencyIds({
  assetIds = [],
  neededParts = [],
  inspectionId,
  terminalPin,
}: Partial<WorkOrderFields>): string[] {
  return compact([
    ...assetIds,
    ...neededParts.map((part) => part.partId),
    inspectionId,
    terminalPin?.terminalMapId,
  ]);
}

export function useWorkOrderEdits(): WorkOrderEdits {
  const { userId } = useMembership();
  const { createRecord, updateRecord } = useRecordMutations(workOrderCollection);
  const { data: catalog = [] } = useActiveRecords(partCollection);
  const getReviewSteps = useReviewSteps();

  return {
    createWorkOrder(id, fields) {
      const parts = buildExpectedParts([], fields.neededParts, catalog);
      const workOrder = buildUnsentWorkOrder(id, userId, {
        ...fields,
        parts,
        reviewSteps: getReviewSteps(fields.scope),
      });
      return createRecord({ id, ...fields }, workOrder, {
        confirmation: 'Work order submitted for approval',
        isUrgent: fields.priority === 'urgent',
        dependencyIds: listDependencyIds(fields),
      });
    },
    editWorkOrder(workOrder, fields) {
      const parts = buildExpectedParts(workOrder.parts, fields.neededParts ?? workOrder.neededParts, catalog);
      return updateRecord(workOrder, fields, {
        dependencyIds: listDependencyIds(fields),
        sideEffects: [{ type: 'update', entity: 'work_order', recordId: workOrder.id, fields: { parts } }],
      });
    },
  };
}
