import { DETECTION_METHOD_LABELS, FOD_TYPE_LABELS, SURFACE_LABELS } from '@airfield/domain/fod/schemas';
import {
  getText,
  type AuditEvent,
  type DescriptionContext,
  type EventDescription,
} from '../audit/auditEvent.ts';
import { describeEdit, type EditableColumns } from '../audit/describeEdit.ts';

const DETAIL_COLUMNS: EditableColumns = {
  item: { label: 'item', format: 'text' },
  location: { label: 'location' },
  surface: { label: 'surface', format: SURFACE_LABELS },
  found_at: { label: 'time found', format: 'dateTime' },
  type: { label: 'type', format: FOD_TYPE_LABELS },
  detection_method: { label: 'how it was detected', format: DETECTION_METHOD_LABELS },
  size: { label: 'size', format: 'text' },
  color: { label: 'color', format: 'text' },
  likely_source: { label: 'likely source', format: 'text' },
  finder_name: { label: 'finder', format: 'text' },
  weather: { label: 'weather', format: 'text' },
  custom: { label: 'custom fields' },
};

export function describeFodEvent(event: AuditEvent, context: DescriptionContext): EventDescription | null {
  if (event.operation === 'insert') return { kind: 'created', title: 'Reported' };
  if (event.newValues?.removed && !describeEdit(event, context, DETAIL_COLUMNS))
    return { kind: 'closed', title: 'Marked removed', occurredAt: getText(event, 'removed_at') };
  return describeEdit(event, context, {
    ...DETAIL_COLUMNS,
    removed_at: { label: 'time picked up', format: 'dateTime' },
  });
}
