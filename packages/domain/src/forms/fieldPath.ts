import type { FormField } from './schemas.ts';

/** Returns a field's label with its section, as in "Pavement: Holes", or null for an unknown `key`. */
export function getFieldPath(fields: FormField[], key: string): string | null {
  const fieldIndex = fields.findIndex((field) => field.key === key);
  const field = fields[fieldIndex];
  if (!field) return null;

  const section = fields.slice(0, fieldIndex).findLast((candidate) => candidate.type === 'section');
  return section ? `${section.label}: ${field.label}` : field.label;
}
