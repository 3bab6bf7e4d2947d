import type { FormField } from '@airfield/domain/forms/schemas';
import { splitIntoSections } from '@airfield/domain/forms/sections';
import { Fragment, type ReactElement } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { SectionHeader } from '../../ui/Section.tsx';

interface SectionCardsProps {
  fields: FormField[];
  renderRow: (question: FormField) => ReactElement;
}

/** A card of questions under each section's heading. */
export function SectionCards({ fields, renderRow }: SectionCardsProps): ReactElement[] {
  return splitIntoSections(fields).map(({ key, title, questions }) => (
    <Column key={key}>
      {title ? <SectionHeader title={title} /> : null}
      <Card>
        {questions.map((question) => (
          <Fragment key={question.key}>{renderRow(question)}</Fragment>
        ))}
      </Card>
    </Column>
  ));
}
