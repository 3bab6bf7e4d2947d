import {
  getText,
  type AuditEvent,
  type DescriptionContext,
  type EventDescription,
} from '../audit/auditEvent.ts';
import { describeEdit, type EditableColumns } from '../audit/describeEdit.ts';

const EDITABLE_COLUMNS: EditableColumns = {
  number: { label: 'number', format: 'text' },
  text: { label: 'text', format: 'text' },
  closes_surfaces: { label: 'whether it closes surfaces', format: 'yesNo' },
  starts_at: { label: 'start', format: 'dateTime' },
  ends_at: { label: 'end', format: 'dateTime' },
  discrepancy_id: { label: 'linked finding' },
};

export function describeNotamEvent(event: AuditEvent, context: DescriptionContext): EventDescription | null {
  const cancelledAt = getText(event, 'cancelled_at');
  if (event.operation === 'insert') return { kind: 'created', title: 'Recorded' };
  if (cancelledAt) return { kind: 'closed', title: 'Recorded the cancellation', occurredAt: cancelledAt };
  return describeEdit(event, context, EDITABLE_COLUMNS);
}
