import { formatMoney } from '@airfield/domain/text/format';
import { isInvoiceSigned } from '@airfield/domain/workOrders/costs';
import type { Invoice } from '@airfield/domain/workOrders/costSchemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button.tsx';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { SheetHost } from '../../../ui/SheetHost.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MediaGrid } from '../../media/MediaGrid.tsx';
import { useRecordFiles } from '../../media/queries.ts';
import { Byline } from '../../members/Byline.tsx';
import { useInvoiceMutations } from './useInvoiceMutations.ts';

interface InvoiceSheetProps {
  workOrder: WorkOrder;
  invoice: Invoice;
  onClose: () => void;
}

export function InvoiceSheet({ workOrder, invoice, onClose }: InvoiceSheetProps): ReactElement {
  const { removeInvoice } = useInvoiceMutations(workOrder);
  const files = useRecordFiles(workOrder).filter(({ id }) => id === invoice.mediaId);
  const [isConfirming, setIsConfirming] = useState(false);
  const amount = formatMoney(invoice.amountCents, invoice.currency);
  const removeButton = (
    <Button label="Remove invoice" variant="danger" onPress={() => setIsConfirming(true)} />
  );

  return (
    <SheetHost label={invoice.vendor} onRequestClose={onClose}>
      {isConfirming ? (
        <ConfirmSheet
          title={`Remove the invoice from ${invoice.vendor}?`}
          message={`The total cost falls by ${amount}.`}
          confirmLabel="Remove"
          onConfirm={() => removeInvoice(invoice)}
          onClose={onClose}
        />
      ) : (
        <Sheet
          title={invoice.vendor}
          onClose={onClose}
          footer={!isInvoiceSigned(workOrder, invoice) && removeButton}
        >
          <Text variant="largeTitle">{amount}</Text>
          <Byline userId={invoice.createdBy} instant={invoice.createdAt} />
          <MediaGrid files={files} />
        </Sheet>
      )}
    </SheetHost>
  );
}
