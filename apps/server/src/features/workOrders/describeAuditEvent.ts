import type { TimelineEvent } from '@airfield/domain/workOrders/timeline';
import { uniq } from 'es-toolkit/array';
import type { Tables } from '../../database/tables.ts';

type AuditEvent = Tables['auditEvents'];
type Description = Pick<TimelineEvent, 'kind' | 'title'> &
  Partial<Pick<TimelineEvent, 'detail' | 'occurredAt'>>;

export type NameLookup = (userId: string | null) => string | null;

const EDITED_COLUMN_LABELS: Record<string, string> = {
  scope: 'scope',
  title: 'title',
  category: 'category',
  priority: 'priority',
  description: 'description',
  due_at: 'due date',
  map_point: 'location',
  terminal_pin: 'location',
  inspection_id: 'linked inspection',
  part139: 'Part 139 status',
};

/** Returns a column's value after the event, or before it for a deletion. */
function getText({ newValues, oldValues }: AuditEvent, column: string): string | undefined {
  const value = (newValues ?? oldValues)?.[column];
  return typeof value === 'string' ? value : undefined;
}

function describeEdit(event: AuditEvent): Description | null {
  const labels = uniq(
    Object.keys(event.newValues ?? {}).flatMap((column) => EDITED_COLUMN_LABELS[column] ?? []),
  );
  const priority = getText(event, 'priority');
  if (labels.length === 0) return null;
  return {
    kind: 'edited',
    title: `Changed ${labels.join(', ')}`,
    detail: priority && `Now ${priority} priority`,
  };
}

function describeWorkOrderChange(event: AuditEvent, getName: NameLookup): Description | null {
  const status = getText(event, 'status');
  const assigneeId = getText(event, 'assignee_id');
  if (event.operation === 'insert') return { kind: 'raised', title: 'Raised' };
  if (assigneeId) return { kind: 'assigned', title: `Assigned to ${getName(assigneeId)}` };

  switch (status) {
    case 'open':
      return { kind: 'approved', title: 'Approved', occurredAt: getText(event, 'approved_at') };
    case 'rejected':
      return { kind: 'rejected', title: 'Rejected', detail: getText(event, 'rejection_reason') };
    case 'in_review':
      return { kind: 'submitted', title: 'Submitted for review', occurredAt: getText(event, 'submitted_at') };
    case 'in_progress':
      return { kind: 'sent_back', title: 'Sent back', detail: getText(event, 'send_back_reason') };
    case 'closed':
      return { kind: 'closed', title: 'Closed', occurredAt: getText(event, 'closed_at') };
    default:
      return describeEdit(event);
  }
}

function describePartChange({ oldValues, newValues }: AuditEvent): Description | null {
  const hasChanged = (column: string): boolean =>
    (oldValues?.[column] || null) !== (newValues?.[column] || null);
  if (hasChanged('quantity_needed')) return { kind: 'edited', title: 'Changed parts needed' };
  return hasChanged('note') ? { kind: 'edited', title: 'Changed a part note' } : null;
}

/** Puts one audit event of a work order into users' words, or returns null if the timeline omits it. */
export function describeAuditEvent(event: AuditEvent, getName: NameLookup): Description | null {
  const verb = event.operation === 'delete' ? 'Removed' : 'Added';
  switch (event.tableName) {
    case 'work_orders':
      return describeWorkOrderChange(event, getName);
    case 'work_order_assets':
      return { kind: 'edited', title: 'Changed assets' };
    case 'work_order_parts':
      return describePartChange(event);
    case 'review_steps':
      return event.newValues?.signed_by
        ? { kind: 'signed', title: 'Signed', occurredAt: getText(event, 'signed_at') }
        : null;
    case 'invoices':
      return { kind: 'invoice', title: `${verb} an invoice`, detail: getText(event, 'vendor') };
    case 'media':
      return event.operation === 'update'
        ? null
        : { kind: 'file', title: `${verb} a file`, detail: getText(event, 'file_name') };
    default:
      return null;
  }
}
