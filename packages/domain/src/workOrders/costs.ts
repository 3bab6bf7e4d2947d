import { sumBy } from 'es-toolkit/math';
import { formatNumber } from '../text/format.ts';
import type { Invoice, WorkOrderPart } from './costSchemas.ts';
import type { WorkOrder } from './schemas.ts';

export function getTotalCostCents({ parts, invoices }: Pick<WorkOrder, 'parts' | 'invoices'>): number {
  return sumBy(parts, (part) => part.costCents) + sumBy(invoices, (invoice) => invoice.amountCents);
}

export function getMissingQuantity({ quantityNeeded, quantityIssued }: WorkOrderPart): number {
  return Math.max(0, quantityNeeded - quantityIssued);
}

/** "1 of 3 issued", or "2 issued" for a part that was not listed as needed. */
export function formatIssuedQuantity({ quantityNeeded, quantityIssued }: WorkOrderPart): string {
  const neededText = quantityNeeded > 0 ? ` of ${formatNumber(quantityNeeded)}` : '';
  return `${formatNumber(quantityIssued)}${neededText} issued`;
}

/** An invoice that a signature covers is part of the signed record. */
export function isInvoiceSigned({ reviewSteps }: Pick<WorkOrder, 'reviewSteps'>, invoice: Invoice): boolean {
  return reviewSteps.some(({ signedAt }) => signedAt !== null && signedAt > invoice.createdAt);
}
