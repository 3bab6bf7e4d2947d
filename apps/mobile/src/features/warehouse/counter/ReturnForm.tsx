import { formatNumber } from '@airfield/domain/text/format';
import { formatQuantity } from '@airfield/domain/warehouse/format';
import { subtractReturn } from '@airfield/domain/warehouse/issuedStock';
import { workOrderMovementSchema } from '@airfield/domain/warehouse/movementSchemas';
import { planReturn } from '@airfield/domain/warehouse/stockChanges';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../../sync/useDraftForm.ts';
import { useEnqueueMutation } from '../../../sync/useEnqueueMutation.ts';
import { AllocationSection } from './AllocationSection.tsx';
import { buildStockIncrease } from './buildStockIncrease.ts';
import { CounterLayout } from './CounterLayout.tsx';
import type { CounterFormProps } from './counterTypes.ts';
import { previewStockChange } from './previewStockChange.ts';
import { QuantityRow } from './QuantityRow.tsx';
import { SerialChecklist } from './SerialChecklist.tsx';

export function ReturnForm({
  part,
  workOrder,
  selectionRows,
  serials,
  onSerialsChange,
  onDone,
}: CounterFormProps & { workOrder: WorkOrder }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const { control, recordId, setValue, submitWith } = useDraftForm({
    draftKey: `return:${workOrder.id}:${part.id}`,
    schema: workOrderMovementSchema.pick({ quantity: true }),
    defaultValues: { quantity: 1 },
  });
  const steppedQuantity = useWatch({ control, name: 'quantity' });

  const quantity = part.serialized ? serials.length : steppedQuantity;
  const issuedPart = workOrder.parts.find(({ partId }) => partId === part.id);
  const issuedLots = issuedPart?.issuedLots ?? [];
  const { change, errorMessage } = previewStockChange(() =>
    planReturn(part, { quantity, serials }, issuedLots),
  );

  function returnStock(): boolean {
    if (!change) return false;
    const parts = workOrder.parts.map((other) =>
      other === issuedPart ? { ...other, ...subtractReturn(other, change) } : other,
    );
    return enqueueMutation({
      entity: 'part',
      recordId: part.id,
      recordTitle: part.name,
      method: 'POST',
      path: '/inventory/return_part',
      body: {
        id: recordId,
        partId: part.id,
        workOrderId: workOrder.id,
        quantity,
        serials,
        performedAt: new Date().toISOString(),
      },
      changes: [
        buildStockIncrease(part, change),
        { type: 'update', entity: 'work_order', recordId: workOrder.id, fields: { parts } },
      ],
      label: 'Return stock',
      confirmation: `Returned ${formatQuantity(quantity, part.unit)}`,
    });
  }

  return (
    <CounterLayout
      selectionRows={selectionRows}
      quantityRow={
        <QuantityRow
          subtitle={`${formatNumber(issuedPart?.quantityIssued ?? 0)} issued`}
          value={quantity}
          isSerialized={part.serialized}
          onChange={(newQuantity) => setValue('quantity', newQuantity)}
        />
      }
      errorMessage={
        issuedLots.length === 0 ? 'None of this part is issued to this work order.' : errorMessage
      }
      submitButton={{
        label: quantity > 0 ? `Return ${formatQuantity(quantity, part.unit)}` : 'Return',
        isDisabled: quantity === 0,
        onPress: submitWith(returnStock, onDone),
      }}
    >
      {part.serialized ? (
        <SerialChecklist
          title="Choose or scan the units"
          lots={issuedLots}
          serials={serials}
          onChange={onSerialsChange}
        />
      ) : (
        <AllocationSection
          title="Put back in these lots"
          lots={issuedLots}
          change={change}
          verb="Return"
          quantityLabel="issued"
        />
      )}
    </CounterLayout>
  );
}
