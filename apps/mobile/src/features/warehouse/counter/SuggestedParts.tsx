import { formatNumber, joinDetails } from '@airfield/domain/text/format';
import { getUsableQuantity } from '@airfield/domain/warehouse/rules';
import { formatIssuedQuantity, getMissingQuantity } from '@airfield/domain/workOrders/costs';
import type { WorkOrderPart } from '@airfield/domain/workOrders/costSchemas';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../../sync/useAirportDate.ts';
import { useRecord } from '../../../sync/useRecord.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Card } from '../../../ui/Card.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { PartRow } from '../PartRow.tsx';
import { partCollection, useLowStockParts, useStockCaptions } from '../queries.ts';
import { usePartDemands } from '../usePartDemands.ts';
import type { CounterMode } from './counterTypes.ts';

const MAX_SUGGESTION_COUNT = 20;

interface NeededPartRowProps {
  neededPart: WorkOrderPart;
  subtitle: string;
  onPress: () => void;
}

function NeededPartRow({ neededPart, subtitle, onPress }: NeededPartRowProps): ReactElement {
  const today = useAirportDate();
  const getStockCaption = useStockCaptions();
  const { data: part } = useRecord(partCollection, neededPart.partId);
  const missingQuantity = getMissingQuantity(neededPart);
  const isShort = part !== undefined && getUsableQuantity(part, today) < missingQuantity;
  return (
    <ListRow
      title={neededPart.name}
      subtitle={subtitle}
      leading={<IconTile icon={Package} />}
      onPress={onPress}
    >
      <Row wrap>
        <Badge label={`Needs ${formatNumber(missingQuantity)}`} tone={isShort ? 'danger' : 'primary'} />
        {part && <Text variant="caption">{getStockCaption(part)}</Text>}
      </Row>
    </ListRow>
  );
}

function SuggestionSection({ title, children }: { title: string; children: ReactElement[] }): ReactElement {
  if (children.length === 0)
    return <EmptyState icon={ScanLine} title="Which part?" message="Choose it above, or scan its label." />;
  return (
    <Section title={title}>
      <Card>{children}</Card>
    </Section>
  );
}

interface SuggestedPartsProps {
  mode: CounterMode;
  workOrder: WorkOrder | undefined;
  onSelectPart: (partId: string) => void;
  onSelectWorkOrder: (workOrderId: string) => void;
}

/** The parts that the user most likely came for, until one is chosen. */
export function SuggestedParts({
  mode,
  workOrder,
  onSelectPart,
  onSelectWorkOrder,
}: SuggestedPartsProps): ReactElement {
  const demands = usePartDemands();
  const { data: lowStockParts = [] } = useLowStockParts();

  if (mode === 'receive' || mode === 'count') {
    return (
      <SuggestionSection title="Running low">
        {lowStockParts.slice(0, MAX_SUGGESTION_COUNT).map((part) => (
          <PartRow key={part.id} part={part} onPress={() => onSelectPart(part.id)} />
        ))}
      </SuggestionSection>
    );
  }
  if (mode === 'return') {
    return (
      <SuggestionSection title="Issued to this work order">
        {(workOrder?.parts ?? [])
          .filter((part) => part.quantityIssued > 0)
          .map((part) => (
            <ListRow
              key={part.partId}
              title={part.name}
              subtitle={formatIssuedQuantity(part)}
              leading={<IconTile icon={Package} />}
              onPress={() => onSelectPart(part.partId)}
            />
          ))}
      </SuggestionSection>
    );
  }
  if (workOrder) {
    return (
      <SuggestionSection title="Still needed">
        {workOrder.parts
          .filter((part) => getMissingQuantity(part) > 0)
          .map((part) => (
            <NeededPartRow
              key={part.partId}
              neededPart={part}
              subtitle={formatIssuedQuantity(part)}
              onPress={() => onSelectPart(part.partId)}
            />
          ))}
      </SuggestionSection>
    );
  }
  return (
    <SuggestionSection title="Work is waiting for">
      {demands.slice(0, MAX_SUGGESTION_COUNT).map((demand) => (
        <NeededPartRow
          key={`${demand.workOrder.id}|${demand.partId}`}
          neededPart={demand}
          subtitle={joinDetails(formatWorkOrderNumber(demand.workOrder), demand.workOrder.title)}
          onPress={() => {
            onSelectWorkOrder(demand.workOrder.id);
            onSelectPart(demand.partId);
          }}
        />
      ))}
    </SuggestionSection>
  );
}
