import { formatNumber } from '@airfield/domain/text/format';
import { formatQuantity } from '@airfield/domain/warehouse/format';
import { isLotExpired, sumQuantities } from '@airfield/domain/warehouse/lots';
import { planIssue } from '@airfield/domain/warehouse/stockChanges';
import { getMissingQuantity } from '@airfield/domain/workOrders/costs';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { partition } from 'es-toolkit/array';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useAirportDate } from '../../../sync/useAirportDate.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { AllocationSection } from './AllocationSection.tsx';
import { CounterLayout } from './CounterLayout.tsx';
import type { CounterFormProps } from './counterTypes.ts';
import { previewStockChange } from './previewStockChange.ts';
import { QuantityRow } from './QuantityRow.tsx';
import { SerialChecklist } from './SerialChecklist.tsx';
import { useDirectMovement } from './useDirectMovement.ts';

export function IssueForm({
  part,
  workOrder,
  selectionRows,
  serials,
  onSerialsChange,
  onDone,
}: CounterFormProps & { workOrder: WorkOrder }): ReactElement {
  const today = useAirportDate();
  const movement = useDirectMovement(onDone);
  const listedPart = workOrder.parts.find(({ partId }) => partId === part.id);
  const [steppedQuantity, setSteppedQuantity] = useState(
    Math.max(1, listedPart ? getMissingQuantity(listedPart) : 0),
  );

  const quantity = part.serialized ? serials.length : steppedQuantity;
  const quantityText = formatQuantity(quantity, part.unit);
  const body = { partId: part.id, workOrderId: workOrder.id, quantity, serials };
  const { change, errorMessage } = previewStockChange(() => planIssue(part, body, today));
  const [expiredLots, usableLots] = partition(part.lots, (lot) => isLotExpired(lot, today));
  const usableQuantity = sumQuantities(usableLots);
  const remainingQuantity = usableQuantity - quantity;

  return (
    <CounterLayout
      selectionRows={selectionRows}
      quantityRow={
        <QuantityRow
          subtitle={`${formatNumber(usableQuantity)} usable`}
          value={quantity}
          isSerialized={part.serialized}
          onChange={setSteppedQuantity}
        />
      }
      errorMessage={part.onHandQuantity === 0 ? 'This part is out of stock.' : errorMessage}
      directMovement={movement}
      submitButton={{
        label: quantity > 0 ? `Issue ${quantityText}` : 'Issue',
        isDisabled: quantity === 0,
        onPress: () =>
          movement.sendMovement({ endpoint: 'issue_part', body, confirmation: `Issued ${quantityText}` }),
      }}
    >
      {part.serialized ? (
        <SerialChecklist
          title="Choose or scan the units"
          lots={usableLots}
          serials={serials}
          onChange={onSerialsChange}
        />
      ) : (
        <AllocationSection
          title="Take from these lots"
          lots={[...usableLots, ...expiredLots]}
          change={change}
          verb="Take"
        />
      )}
      {change && quantity > 0 && remainingQuantity < part.minQuantity && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`Leaves ${formatNumber(remainingQuantity)} usable. The minimum is ${formatNumber(part.minQuantity)}.`}
        />
      )}
    </CounterLayout>
  );
}
