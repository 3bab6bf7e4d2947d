import { describeRisk } from '@airfield/domain/hazards/risk';
import {
  getText,
  type AuditEvent,
  type DescriptionContext,
  type EventDescription,
} from '../audit/auditEvent.ts';
import { describeEdit, type EditableColumns } from '../audit/describeEdit.ts';

const HAZARD_COLUMNS: EditableColumns = {
  title: { label: 'title', format: 'text' },
  description: { label: 'description', format: 'text' },
  location: { label: 'location' },
  custom: { label: 'custom fields' },
};

const ACTION_COLUMNS: EditableColumns = {
  description: { label: 'an action', format: 'text' },
  owner_id: { label: 'an action’s owner' },
  due_at: { label: 'an action’s due date', format: 'dateTime' },
};

export function describeHazardEvent(event: AuditEvent, context: DescriptionContext): EventDescription | null {
  const closedAt = getText(event, 'closed_at');
  if (event.operation === 'insert') return { kind: 'created', title: 'Reported' };
  if (closedAt) return { kind: 'closed', title: 'Closed the hazard', occurredAt: closedAt };
  if (event.oldValues?.closed_at) return { kind: 'sent_back', title: 'Reopened' };
  return describeEdit(event, context, HAZARD_COLUMNS);
}

export function describeAssessmentEvent(event: AuditEvent): EventDescription {
  const risk = {
    likelihood: Number(event.newValues?.likelihood),
    severity: Number(event.newValues?.severity),
  };
  return {
    kind: 'signed',
    title: 'Assessed the risk',
    detail: describeRisk(risk),
    occurredAt: getText(event, 'assessed_at'),
  };
}

export function describeActionEvent(event: AuditEvent, context: DescriptionContext): EventDescription | null {
  const detail = getText(event, 'description');
  if (event.operation === 'insert') return { kind: 'assigned', title: 'Added an action', detail };
  if (event.operation === 'delete') return { kind: 'rejected', title: 'Removed an action', detail };
  if (event.newValues?.done)
    return { kind: 'approved', title: 'Completed an action', occurredAt: getText(event, 'done_at') };
  if (event.oldValues?.done) return { kind: 'sent_back', title: 'Reopened an action' };
  return describeEdit(event, context, ACTION_COLUMNS);
}
