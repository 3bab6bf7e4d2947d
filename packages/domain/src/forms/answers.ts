import { z } from 'zod';
import { DomainError } from '../errors/DomainError.ts';
import { lineStringSchema, pointSchema, polygonSchema } from '../geometry/schemas.ts';
import { dateSchema, idSchema, MAX_TEXT_LENGTH } from '../records/schemas.ts';
import { annotationSchema, type Annotation } from './annotation.ts';
import {
  conditionSchema,
  hasOptions,
  type Answer,
  type AnswerChanges,
  type Answers,
  type FieldType,
  type FormField,
} from './schemas.ts';

/** Messages for users, by field key. */
export type AnswerErrors = Record<string, string>;

const ANSWER_SCHEMAS: Record<FieldType, z.ZodType> = {
  text: z.string().max(MAX_TEXT_LENGTH),
  number: z.number(),
  yes_no: z.boolean(),
  dropdown: z.string(),
  searchable_dropdown: z.string(),
  photo: z.union([idSchema, z.array(idSchema)]),
  annotation: z.union([idSchema, annotationSchema]),
  line_drawing: z.union([lineStringSchema, polygonSchema]),
  date: dateSchema,
  location: pointSchema,
  condition: conditionSchema,
  section: z.never(),
};

function isValidAnswer(field: FormField, answer: Answer): boolean {
  const isAllowedOption = !hasOptions(field.type) || field.options?.some((option) => option === answer);
  return Boolean(isAllowedOption) && ANSWER_SCHEMAS[field.type].safeParse(answer).success;
}

export function isAnswered(answer: Answer | null | undefined): answer is Answer {
  if (typeof answer === 'string') return answer.trim() !== '';
  if (Array.isArray(answer)) return answer.length > 0;
  return answer !== undefined && answer !== null;
}

export function getQuestions(fields: FormField[]): FormField[] {
  return fields.filter((field) => field.type !== 'section');
}

export function mergeAnswers(answers: Answers, changes: AnswerChanges): Answers {
  const entries = Object.entries({ ...answers, ...changes });
  return Object.fromEntries(entries.filter((entry): entry is [string, Answer] => isAnswered(entry[1])));
}

export function findInvalidAnswers(fields: FormField[], changes: AnswerChanges): AnswerErrors {
  const errors: AnswerErrors = {};
  for (const [key, answer] of Object.entries(changes)) {
    const field = fields.find((candidate) => candidate.key === key);
    if (!field) errors[key] = 'This form has no such field.';
    else if (isAnswered(answer) && !isValidAnswer(field, answer))
      errors[key] =
        field.type === 'number'
          ? `Enter a number for “${field.label}”, such as 1250 or 12.5.`
          : `This answer does not fit “${field.label}”.`;
  }
  return errors;
}

export function findMissingAnswers(fields: FormField[], answers: Answers): AnswerErrors {
  const missingFields = getQuestions(fields).filter(
    (field) => field.required && !isAnswered(answers[field.key]),
  );
  return Object.fromEntries(
    missingFields.map((field) => [field.key, `Answer “${field.label}” to continue.`]),
  );
}

export function assertNoAnswerErrors(errors: AnswerErrors): void {
  const keys = Object.keys(errors);
  if (keys.length > 0) {
    throw new DomainError(
      'invalid_input',
      `answers are invalid or missing for field keys ${keys.join(', ')}`,
      { errors },
    );
  }
}

/** An annotation answer may be a bare media id, for a photo without marks. */
export function toAnnotation(answer: Answer): Annotation {
  return typeof answer === 'string' ? { mediaId: answer, marks: [] } : (answer as Annotation);
}

export function listAnswerMediaIds(field: FormField, answer: Answer | null | undefined): string[] {
  if (!isAnswered(answer)) return [];
  if (field.type === 'annotation') return [toAnnotation(answer).mediaId];
  return field.type === 'photo' ? ([answer].flat() as string[]) : [];
}

export function countAnswers(fields: FormField[], answers: AnswerChanges): number {
  return fields.filter((field) => isAnswered(answers[field.key])).length;
}

/** Returns the share of questions that have an answer, from 0 to 1. */
export function getCompletionRatio(fields: FormField[], answers: Answers): number {
  const questionCount = getQuestions(fields).length;
  return questionCount === 0 ? 0 : countAnswers(fields, answers) / questionCount;
}
