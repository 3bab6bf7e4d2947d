import type { TimelineEvent } from '@airfield/domain/audit/schemas';
import type { FormField } from '@airfield/domain/forms/schemas';
import type { Tables } from '../../database/tables.ts';
import type { NameLookup } from '../members/loadMemberNames.ts';

export type AuditEvent = Tables['auditEvents'];

/** `occurredAt` is set for an action that may have been performed offline, before it was audited. */
export type EventDescription = Pick<TimelineEvent, 'kind' | 'title'> &
  Partial<Pick<TimelineEvent, 'detail' | 'occurredAt'>>;

export interface DescriptionContext {
  getName: NameLookup;
  categoryNames: Map<string, string>;
  timezone: string;
  /** The questions of an inspection. Empty for any other record. */
  fields: FormField[];
}

/** Puts an audit event of one table into users' words, or returns null if the timeline omits it. */
export type EventDescriber = (event: AuditEvent, context: DescriptionContext) => EventDescription | null;

/** Returns a column's value after the event, or before it for a deletion. */
export function getText({ newValues, oldValues }: AuditEvent, column: string): string | undefined {
  const value = (newValues ?? oldValues)?.[column];
  return typeof value === 'string' ? value : undefined;
}
