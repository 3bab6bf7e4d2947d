import { formatMoney, joinDetails } from '@airfield/domain/text/format';
import { formatIssuedQuantity, getTotalCostCents } from '@airfield/domain/workOrders/costs';
import { isWorkOrderUnfinished } from '@airfield/domain/workOrders/rules';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState, type ReactElement } from 'react';
import { useAirport } from '../../../sync/airportContext.ts';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useRecordFiles } from '../../media/queries.ts';
import { InvoiceSheet } from './InvoiceSheet.tsx';
import { WorkOrderPartSheet } from './WorkOrderPartSheet.tsx';

export function CostSection({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { currency } = useAirport();
  const files = useRecordFiles(workOrder);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { parts, invoices } = workOrder;
  const selectedPart = parts.find(({ partId }) => partId === selectedId);
  const selectedInvoice = invoices.find(({ id }) => id === selectedId);
  const hasRows = parts.length + invoices.length > 0;
  const closeSheet = (): void => setSelectedId(null);

  const totalCents = getTotalCostCents(workOrder);
  const total = formatMoney(totalCents, currency);
  const totalText = (
    <Text variant="bodyStrong" color="primary" aria-label={`Total cost: ${total}`}>
      {total}
    </Text>
  );
  return (
    <Section title="Parts and invoices" action={totalCents > 0 && totalText}>
      {hasRows && (
        <Card>
          {parts.map((part) => (
            <ListRow
              key={part.partId}
              title={part.name}
              subtitle={joinDetails(formatIssuedQuantity(part), part.note && `“${part.note}”`)}
              leading={<Icon icon={Package} color="textSecondary" />}
              trailing={
                part.quantityIssued > 0 ? <Text>{formatMoney(part.costCents, currency)}</Text> : undefined
              }
              onPress={() => setSelectedId(part.partId)}
            />
          ))}
          {invoices.map((invoice) => (
            <ListRow
              key={invoice.id}
              title={invoice.vendor}
              subtitle={files.find(({ id }) => id === invoice.mediaId)?.fileName ?? 'Invoice'}
              leading={<Icon icon={Receipt} color="textSecondary" />}
              trailing={<Text>{formatMoney(invoice.amountCents, invoice.currency)}</Text>}
              onPress={() => setSelectedId(invoice.id)}
            />
          ))}
        </Card>
      )}
      <ButtonRow>
        {isWorkOrderUnfinished(workOrder) && (
          <Button
            label="Issue parts"
            icon={Package}
            variant="muted"
            onPress={() => router.push(`/parts/counter?workOrderId=${workOrder.id}`)}
          />
        )}
        <Button
          label="Add invoice"
          icon={Receipt}
          variant="muted"
          onPress={() => router.push(`/work-orders/${workOrder.id}/invoices/new`)}
        />
      </ButtonRow>
      {selectedPart && <WorkOrderPartSheet workOrder={workOrder} part={selectedPart} onClose={closeSheet} />}
      {selectedInvoice && (
        <InvoiceSheet workOrder={workOrder} invoice={selectedInvoice} onClose={closeSheet} />
      )}
    </Section>
  );
}
