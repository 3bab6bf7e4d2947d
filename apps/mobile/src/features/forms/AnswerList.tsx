import type { Answers, FormField } from '@airfield/domain/forms/schemas';
import type { ReactElement } from 'react';
import { useRecordFiles, type MediaRecord } from '../media/queries.ts';
import { AnswerFilesContext } from './answerFiles.ts';
import { AnswerRow } from './AnswerRow.tsx';
import { SectionCards } from './SectionCards.tsx';

interface AnswerListProps {
  fields: FormField[];
  answers: Answers;
  /** The record that the answers' photos are attached to. */
  record: MediaRecord;
}

export function AnswerList({ fields, answers, record }: AnswerListProps): ReactElement {
  return (
    <AnswerFilesContext value={useRecordFiles(record)}>
      <SectionCards
        fields={fields}
        renderRow={(field) => <AnswerRow field={field} answer={answers[field.key]} />}
      />
    </AnswerFilesContext>
  );
}
