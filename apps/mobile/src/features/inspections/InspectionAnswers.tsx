import { getQuestions, isAnswered } from '@airfield/domain/forms/answers';
import type { Answer, FormField } from '@airfield/domain/forms/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../ui/form/ChipFields.tsx';
import { Section } from '../../ui/Section.tsx';
import { AnswerList } from '../forms/AnswerList.tsx';
import { isUnsatisfactory } from '../forms/conditions.ts';
import { InspectionFacts } from './InspectionFacts.tsx';

interface AnswerFilter {
  label: string;
  matches: (field: FormField, answer: Answer | undefined) => boolean;
}

const ANSWER_FILTERS: AnswerFilter[] = [
  { label: 'Unsatisfactory', matches: isUnsatisfactory },
  { label: 'Not answered', matches: (_field, answer) => !isAnswered(answer) },
];

/** Every answer, with filters for the few that a reviewer looks for. */
export function InspectionAnswers({ inspection }: { inspection: Inspection }): ReactElement {
  const { fields, answers } = inspection;
  const [selectedFilter, setSelectedFilter] = useState<AnswerFilter | null>(null);
  const options = ANSWER_FILTERS.flatMap((candidate) => {
    const matchCount = getQuestions(fields).filter((field) =>
      candidate.matches(field, answers[field.key]),
    ).length;
    return matchCount > 0 ? { value: candidate, label: `${candidate.label} ${matchCount}` } : [];
  });
  // A live answer can leave the selected filter without a match.
  const filter = options.find(({ value }) => value === selectedFilter)?.value ?? null;
  const shownFields = fields.filter(
    (field) => !filter || field.type === 'section' || filter.matches(field, answers[field.key]),
  );

  return (
    <>
      {options.length > 0 && (
        <ChipGroup
          label="Answers"
          role="radio"
          options={[{ value: null, label: 'All' }, ...options]}
          selectedValues={[filter]}
          onPress={setSelectedFilter}
        />
      )}
      <AnswerList fields={shownFields} answers={answers} record={inspection} />
      <Section title="Details">
        <InspectionFacts inspection={inspection} />
      </Section>
    </>
  );
}
