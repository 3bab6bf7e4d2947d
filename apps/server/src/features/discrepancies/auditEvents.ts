import { PRIORITY_LABELS } from '@airfield/domain/records/priority';
import {
  getText,
  type AuditEvent,
  type DescriptionContext,
  type EventDescription,
} from '../audit/auditEvent.ts';
import { describeEdit, type EditableColumns } from '../audit/describeEdit.ts';

const EDITABLE_COLUMNS: EditableColumns = {
  description: { label: 'description', format: 'text' },
  severity: { label: 'severity', format: PRIORITY_LABELS },
  lat: { label: 'location' },
  lng: { label: 'location' },
  notam_required: { label: 'whether air carriers must be told', format: 'yesNo' },
  inspection_id: { label: 'linked inspection' },
  asset_id: { label: 'asset' },
};

function describeTriage({ oldValues, newValues }: AuditEvent): EventDescription {
  if (oldValues?.status === 'converted')
    return { kind: 'sent_back', title: 'Reopened', detail: 'Its work order was rejected or removed' };
  return {
    kind: 'approved',
    title: 'Triaged',
    detail: newValues?.notam_required ? 'Air carriers must be told' : null,
  };
}

export function describeDiscrepancyEvent(
  event: AuditEvent,
  context: DescriptionContext,
): EventDescription | null {
  switch (getText(event, 'status')) {
    case 'new':
      return { kind: 'created', title: 'Reported', occurredAt: getText(event, 'reported_at') };
    case 'triaged':
      return describeTriage(event);
    case 'converted':
      return { kind: 'submitted', title: 'Converted to a work order' };
    case 'dismissed':
      return { kind: 'rejected', title: 'Dismissed', occurredAt: getText(event, 'dismissed_at') };
    case 'corrected':
      return { kind: 'closed', title: 'Corrected', occurredAt: getText(event, 'corrected_at') };
    default:
      return describeEdit(event, context, EDITABLE_COLUMNS);
  }
}
