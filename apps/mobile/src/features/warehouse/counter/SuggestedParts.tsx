import { formatIssuedQuantity, getMissingQuantity } from '@airfield/domain/workOrders/costs';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { Card } from '../../../ui/Card.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Section } from '../../../ui/Section.tsx';

interface SuggestedPartsProps {
  workOrder: WorkOrder | undefined;
  isReturn: boolean;
  onSelect: (partId: string) => void;
}

/** What the work order still needs or could return, until the user has chosen a part. */
export function SuggestedParts({ workOrder, isReturn, onSelect }: SuggestedPartsProps): ReactElement {
  const parts =
    workOrder?.parts.filter((part) => (isReturn ? part.quantityIssued : getMissingQuantity(part)) > 0) ?? [];
  if (parts.length === 0)
    return (
      <EmptyState
        icon={ScanLine}
        title="Which part?"
        message="Choose it above, or scan its label or serial number."
      />
    );

  return (
    <Section title={isReturn ? 'Issued to this work order' : 'Still needed'}>
      <Card>
        {parts.map((part) => (
          <ListRow
            key={part.partId}
            title={part.name}
            subtitle={formatIssuedQuantity(part)}
            onPress={() => onSelect(part.partId)}
          />
        ))}
      </Card>
    </Section>
  );
}
