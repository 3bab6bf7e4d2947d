import { isAnswered, toAnnotation } from '@airfield/domain/forms/answers';
import type { FormField } from '@airfield/domain/forms/schemas';
import { splitIntoSections, type FormSection } from '@airfield/domain/forms/sections';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { groupBy, partition } from 'es-toolkit/array';
import type { Content } from 'pdfmake';
import { buildTable } from '../../../pdf/blocks.ts';
import { PDF_COLORS } from '../../../pdf/theme.ts';
import { formatExportedAnswer } from '../facts/formatValues.ts';
import { buildPhotos, type PdfContext } from './buildRecord.ts';

function buildLine(label: string, value: string, color?: string): Content {
  return { text: [{ text: `${label}: `, bold: true }, value], color };
}

/** Conditions are grouped by their answer, which fits the 52 of a daily inspection on one page. */
function buildSectionAnswers(
  { questions }: FormSection,
  { answers }: Inspection,
  context: PdfContext,
): Content {
  const formatFieldAnswer = (field: FormField): string =>
    formatExportedAnswer(field, answers[field.key], context);
  const [conditions, otherQuestions] = partition(questions, (field) => field.type === 'condition');
  const conditionLines = Object.entries(groupBy(conditions, formatFieldAnswer)).map(([answer, fields]) => {
    const isUnsatisfactory = fields.some(({ key }) => answers[key] === 'unsatisfactory');
    const labels = fields.map(({ label }) => label).join('; ');
    return buildLine(answer, labels, isUnsatisfactory ? PDF_COLORS.danger : undefined);
  });
  return [
    ...conditionLines,
    ...otherQuestions.map((field) => buildLine(field.label, formatFieldAnswer(field))),
  ];
}

/** Lays out an inspection's answers and photos. It is empty for one that was never started. */
export async function buildAnswers(inspection: Inspection, context: PdfContext): Promise<Content> {
  const { inspectorId, fields, answers, media } = inspection;
  if (!inspectorId) return [];

  const rows = splitIntoSections(fields).map((section) => [
    section.title ?? 'General',
    buildSectionAnswers(section, inspection, context),
  ]);
  const annotations = fields.flatMap(({ key, type }) => {
    const answer = answers[key];
    return type === 'annotation' && isAnswered(answer) ? toAnnotation(answer) : [];
  });
  const table = buildTable(
    [
      { label: 'Section', width: '25%' },
      { label: 'Answers', width: '75%' },
    ],
    rows,
  );
  return [{ stack: [table], marginTop: 10 }, await buildPhotos(context, media, annotations)];
}
