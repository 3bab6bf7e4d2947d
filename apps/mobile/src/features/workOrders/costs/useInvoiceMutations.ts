import type { Invoice, NewInvoice } from '@airfield/domain/workOrders/costSchemas';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import { useAirport, useMembership } from '../../../sync/airportContext.ts';
import { useEnqueueMutation } from '../../../sync/useEnqueueMutation.ts';

interface InvoiceMutations {
  addInvoice: (body: Pick<Invoice, keyof NewInvoice>) => boolean;
  removeInvoice: (invoice: Invoice) => boolean;
}

export function useInvoiceMutations(workOrder: WorkOrder): InvoiceMutations {
  const { currency } = useAirport();
  const { userId } = useMembership();
  const enqueueMutation = useEnqueueMutation();
  const target = { entity: 'work_order', recordId: workOrder.id } as const;
  const path = `/work-orders/${workOrder.id}/invoices`;

  return {
    addInvoice(body) {
      const invoice: Invoice = { ...body, currency, createdAt: new Date().toISOString(), createdBy: userId };
      return enqueueMutation({
        ...target,
        recordTitle: workOrder.title,
        method: 'POST',
        path,
        body,
        changes: [{ ...target, type: 'append', fields: { invoices: [invoice] } }],
        label: 'Add invoice',
        confirmation: 'Invoice added',
      });
    },
    removeInvoice: (invoice) =>
      enqueueMutation({
        ...target,
        recordTitle: workOrder.title,
        method: 'DELETE',
        path: `${path}/${invoice.id}`,
        changes: [{ ...target, type: 'remove', fields: { invoices: [invoice] } }],
        label: 'Remove invoice',
        confirmation: 'Invoice removed',
      }),
  };
}
