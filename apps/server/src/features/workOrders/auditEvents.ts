import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import {
  getText,
  type AuditEvent,
  type DescriptionContext,
  type EventDescription,
} from '../audit/auditEvent.ts';
import { describeEdit, type EditableColumns } from '../audit/describeEdit.ts';

const EDITABLE_COLUMNS: EditableColumns = {
  scope: { label: 'scope', format: SCOPE_LABELS },
  title: { label: 'title', format: 'text' },
  category_id: { label: 'category', format: 'category' },
  // The audit trail is append-only, so its older events hold the category's name.
  category: { label: 'category', format: 'text' },
  priority: { label: 'priority', format: PRIORITY_LABELS },
  description: { label: 'description', format: 'text' },
  due_at: { label: 'due date', format: 'dateTime' },
  map_point: { label: 'location' },
  terminal_pin: { label: 'location' },
  inspection_id: { label: 'linked inspection' },
  part139: { label: 'Part 139 status', format: 'yesNo' },
};

export function describeWorkOrderEvent(
  event: AuditEvent,
  context: DescriptionContext,
): EventDescription | null {
  const assigneeId = getText(event, 'assignee_id');
  if (event.operation === 'insert') return { kind: 'created', title: 'Raised' };
  if (assigneeId) return { kind: 'assigned', title: `Assigned to ${context.getName(assigneeId)}` };

  switch (getText(event, 'status')) {
    case 'open':
      return { kind: 'approved', title: 'Approved', occurredAt: getText(event, 'approved_at') };
    case 'rejected':
      return { kind: 'rejected', title: 'Rejected', detail: getText(event, 'rejection_reason') };
    case 'in_review':
      return { kind: 'submitted', title: 'Submitted for review', occurredAt: getText(event, 'submitted_at') };
    case 'in_progress':
      // A maintenance schedule has already set assignee_id, so assigning that member changes only the status.
      if (event.oldValues?.status === 'open') return { kind: 'assigned', title: 'Assigned as scheduled' };
      return { kind: 'sent_back', title: 'Sent back', detail: getText(event, 'send_back_reason') };
    case 'closed':
      return { kind: 'closed', title: 'Closed', occurredAt: getText(event, 'closed_at') };
    default:
      return describeEdit(event, context, EDITABLE_COLUMNS);
  }
}

export function describePartEvent({ oldValues, newValues }: AuditEvent): EventDescription | null {
  const hasChanged = (column: string): boolean =>
    (oldValues?.[column] || null) !== (newValues?.[column] || null);
  if (hasChanged('quantity_needed')) return { kind: 'edited', title: 'Changed parts needed' };
  return hasChanged('note') ? { kind: 'edited', title: 'Changed a part note' } : null;
}

export function describeReviewStepEvent(event: AuditEvent): EventDescription | null {
  if (!event.newValues?.signed_by) return null;
  return { kind: 'signed', title: 'Signed', occurredAt: getText(event, 'signed_at') };
}

export function describeInvoiceEvent(event: AuditEvent): EventDescription {
  const title = event.operation === 'delete' ? 'Removed an invoice' : 'Added an invoice';
  return { kind: 'invoice', title, detail: getText(event, 'vendor') };
}
