import { isAnswered } from '@airfield/domain/forms/answers';
import { formatAnswer } from '@airfield/domain/forms/formatAnswer';
import type { Answers, FormField } from '@airfield/domain/forms/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { isEqual } from 'es-toolkit/predicate';
import {
  getText,
  type AuditEvent,
  type DescriptionContext,
  type EventDescription,
} from '../audit/auditEvent.ts';

/** First answers are omitted, since the record shows them. */
function describeAnswerChanges(
  { oldValues, newValues }: AuditEvent,
  fields: FormField[],
): EventDescription | null {
  const oldAnswers = (oldValues?.answers ?? {}) as Answers;
  const newAnswers = (newValues?.answers ?? {}) as Answers;
  const lines = fields
    .filter(({ key }) => isAnswered(oldAnswers[key]) && !isEqual(oldAnswers[key], newAnswers[key]))
    .map(
      (field) =>
        `${field.label}: ${formatAnswer(field, oldAnswers[field.key])} → ${formatAnswer(field, newAnswers[field.key])}`,
    );
  if (lines.length === 0) return null;
  return {
    kind: 'edited',
    title: `Changed ${formatCount(lines.length, 'answer')}`,
    detail: lines.join('\n'),
  };
}

export function describeInspectionEvent(
  event: AuditEvent,
  { fields }: DescriptionContext,
): EventDescription | null {
  if (getText(event, 'inspector_id')) return { kind: 'assigned', title: 'Started' };

  switch (getText(event, 'status')) {
    case 'scheduled':
      return { kind: 'created', title: 'Scheduled' };
    case 'missed':
      return { kind: 'rejected', title: 'Missed' };
    case 'submitted':
      return { kind: 'submitted', title: 'Submitted', occurredAt: getText(event, 'submitted_at') };
    case 'reviewed':
      return { kind: 'closed', title: 'Reviewed', occurredAt: getText(event, 'reviewed_at') };
    default:
      return describeAnswerChanges(event, fields);
  }
}
