import type { CustomAnswers, CustomFieldModule } from '@airfield/domain/customFields/schemas';
import type { ReactElement } from 'react';
import { Section } from '../../ui/Section.tsx';
import { AnswerList } from '../forms/AnswerList.tsx';
import type { MediaRecord } from '../media/queries.ts';
import { useCustomFields } from './useCustomFields.ts';

interface CustomAnswersSectionProps {
  module: CustomFieldModule;
  record: CustomAnswers & MediaRecord;
}

/** A detail screen's custom answers. It renders nothing without any. */
export function CustomAnswersSection({ module, record }: CustomAnswersSectionProps): ReactElement | null {
  const fields = useCustomFields(module, record).listAnsweredFields(record.custom);
  if (fields.length === 0) return null;
  return (
    <Section title="More details">
      <AnswerList fields={fields} answers={record.custom} record={record} />
    </Section>
  );
}
