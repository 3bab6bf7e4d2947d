import { isAnswered } from '@airfield/domain/forms/answers';
import {
  CONDITION_LABELS,
  type Answer,
  type Answers,
  type Condition,
  type FormField,
} from '@airfield/domain/forms/schemas';
import { splitIntoSections } from '@airfield/domain/forms/sections';
import { formatDate } from '@airfield/domain/time/format';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/Section.tsx';
import type { Tone } from '../../ui/theme.ts';

const CONDITION_TONES: Record<Condition, Tone> = {
  satisfactory: 'success',
  unsatisfactory: 'danger',
  not_applicable: 'neutral',
};

function formatAnswer(field: FormField, answer: Answer): string {
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  if (typeof answer === 'object' || field.type === 'photo' || field.type === 'annotation') return 'Recorded';
  return field.type === 'date' ? formatDate(String(answer), 'utc') : String(answer);
}

function AnswerRow({ field, answer }: { field: FormField; answer: Answer | undefined }): ReactElement {
  if (!isAnswered(answer)) return <DetailRow label={field.label} value="Not answered" />;
  if (field.type !== 'condition')
    return <DetailRow label={field.label} value={formatAnswer(field, answer)} />;

  const condition = answer as Condition;
  return (
    <ListRow
      title={field.label}
      titleVariant="body"
      trailing={<Badge label={CONDITION_LABELS[condition]} tone={CONDITION_TONES[condition]} />}
    />
  );
}

export function AnswerList({ fields, answers }: { fields: FormField[]; answers: Answers }): ReactElement[] {
  return splitIntoSections(fields).map(({ key, title, questions }) => (
    <Column key={key}>
      {title ? <SectionHeader title={title} /> : null}
      <Card>
        {questions.map((field) => (
          <AnswerRow key={field.key} field={field} answer={answers[field.key]} />
        ))}
      </Card>
    </Column>
  ));
}
