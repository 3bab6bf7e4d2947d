import { joinDetails } from '@airfield/domain/text/format';
import { listSerials } from '@airfield/domain/warehouse/lots';
import { formatIssuedQuantity } from '@airfield/domain/workOrders/costs';
import { partNoteSchema, type WorkOrderPart } from '@airfield/domain/workOrders/costSchemas';
import { isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useDraftForm } from '../../../sync/useDraftForm.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { TextField } from '../../../ui/form/TextField.tsx';
import { Icon, type IconComponent } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useWorkOrderEdits } from '../useWorkOrderEdits.ts';

interface WorkOrderPartSheetProps {
  workOrder: WorkOrder;
  part: WorkOrderPart;
  onClose: () => void;
}

export function WorkOrderPartSheet({ workOrder, part, onClose }: WorkOrderPartSheetProps): ReactElement {
  const { partId } = part;
  const { editWorkOrder } = useWorkOrderEdits();
  const { control, submitWith } = useDraftForm({
    draftKey: `part-note:${workOrder.id}:${partId}`,
    schema: z.object({ note: partNoteSchema }),
    defaultValues: { note: part.note },
  });
  const isEditable = isWorkOrderUnfinished(workOrder);
  const counterPath = `/parts/counter?workOrderId=${workOrder.id}&partId=${partId}`;

  function saveNote({ note }: { note: string }): boolean {
    // Only a needed part has a note, so a note on an unplanned part lists it as needed.
    const notedPart = { partId, note, quantityNeeded: part.quantityNeeded || part.quantityIssued };
    const otherParts = workOrder.neededParts.filter((other) => other.partId !== partId);
    return note === part.note || editWorkOrder(workOrder, { neededParts: [...otherParts, notedPart] });
  }

  function renderLink(title: string, icon: IconComponent, path: string): ReactElement {
    const openPath = (): void => {
      onClose();
      router.push(path);
    };
    return <ListRow title={title} leading={<Icon icon={icon} />} onPress={openPath} />;
  }

  return (
    <Sheet
      title={part.name}
      onClose={onClose}
      footer={isEditable && <Button label="Save note" onPress={submitWith(saveNote, onClose)} />}
    >
      <Text color="textSecondary">
        {joinDetails(
          formatIssuedQuantity(part),
          listSerials(part.issuedLots).join(', '),
          !isEditable && part.note,
        )}
      </Text>
      <Card>
        {isEditable && renderLink('Issue from stock', PackageMinus, counterPath)}
        {part.quantityIssued > 0 && renderLink('Return to stock', Undo2, `${counterPath}&mode=return`)}
        {renderLink('Open in the warehouse', Warehouse, `/parts/${partId}`)}
      </Card>
      {isEditable && <TextField control={control} name="note" label="Note" isOptional />}
    </Sheet>
  );
}
