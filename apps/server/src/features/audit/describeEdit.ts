import { formatYesNo } from '@airfield/domain/text/format';
import { formatDateTime } from '@airfield/domain/time/format';
import { uniq } from 'es-toolkit/array';
import type { AuditEvent, DescriptionContext, EventDescription } from './auditEvent.ts';

/** A record maps enum values to labels. */
type ValueFormat = 'text' | 'dateTime' | 'yesNo' | 'category' | Record<string, string>;

/** By column name. The values of a column without a `format` are not shown. */
export type EditableColumns = Record<string, { label: string; format?: ValueFormat }>;

function formatValue(value: unknown, format: ValueFormat, context: DescriptionContext): string {
  if (format === 'yesNo') return formatYesNo(Boolean(value));
  if (typeof value !== 'string' || value === '') return 'None';
  if (format === 'dateTime') return formatDateTime(value, context.timezone);
  if (format === 'category') return context.categoryNames.get(value) ?? 'A deleted category';
  return format === 'text' ? value : (format[value] ?? value);
}

/** Names the `columns` that an update changed, with their old and new values. */
export function describeEdit(
  { oldValues, newValues }: AuditEvent,
  context: DescriptionContext,
  columns: EditableColumns,
): EventDescription | null {
  const changedColumns = Object.entries(columns).filter(([name]) => name in (newValues ?? {}));
  if (changedColumns.length === 0) return null;

  const labels = uniq(changedColumns.map(([, { label }]) => label));
  const lines = changedColumns.flatMap(([name, { format }]) =>
    format
      ? `${formatValue(oldValues?.[name], format, context)} → ${formatValue(newValues?.[name], format, context)}`
      : [],
  );
  return { kind: 'edited', title: `Changed ${labels.join(', ')}`, detail: lines.join('\n') || null };
}
