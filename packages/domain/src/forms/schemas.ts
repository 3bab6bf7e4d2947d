import { z } from 'zod';
import { lineStringSchema, pointSchema, polygonSchema } from '../geometry/schemas.ts';
import { createRequiredTextSchema, idSchema, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../records/schemas.ts';
import { annotationSchema } from './annotation.ts';

const MAX_FIELD_COUNT = 500;
const MAX_OPTION_COUNT = 1000;

const fieldTypeSchema = z.enum([
  'text',
  'number',
  'yes_no',
  'dropdown',
  'searchable_dropdown',
  'photo',
  'annotation',
  'line_drawing',
  'date',
  'location',
  'condition',
  'section',
]);
export type FieldType = z.infer<typeof fieldTypeSchema>;

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  condition: 'Condition',
  yes_no: 'Yes or no',
  text: 'Text',
  number: 'Number',
  dropdown: 'Dropdown',
  searchable_dropdown: 'Searchable dropdown',
  date: 'Date',
  photo: 'Photo',
  annotation: 'Annotation',
  location: 'Location',
  line_drawing: 'Line drawing',
  section: 'Section heading',
};

export function hasOptions(type: FieldType): boolean {
  return type === 'dropdown' || type === 'searchable_dropdown';
}

export const conditionSchema = z.enum(['satisfactory', 'unsatisfactory', 'not_applicable']);
export type Condition = z.infer<typeof conditionSchema>;

export const CONDITION_LABELS: Record<Condition, string> = {
  satisfactory: 'Satisfactory',
  unsatisfactory: 'Unsatisfactory',
  not_applicable: 'Not applicable',
};

export const fieldKeySchema = z
  .string()
  .min(1)
  .max(100)
  .refine((key) => !(key in Object.prototype), 'This key is reserved.');

export const formFieldSchema = z
  .object({
    key: fieldKeySchema,
    type: fieldTypeSchema,
    label: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a label.'),
    required: z.boolean().optional(),
    options: z
      .array(createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter an option.'))
      .max(MAX_OPTION_COUNT, `Use ${MAX_OPTION_COUNT} options or fewer.`)
      .refine((options) => new Set(options).size === options.length, 'List each option once.')
      .optional(),
  })
  .refine((field) => !hasOptions(field.type) || Boolean(field.options?.length), {
    path: ['options'],
    error: 'Add at least one option.',
  });
export type FormField = z.infer<typeof formFieldSchema>;

export const formFieldsSchema = z
  .array(formFieldSchema)
  .max(MAX_FIELD_COUNT, `Use ${MAX_FIELD_COUNT} fields or fewer.`)
  .refine(
    (fields) => new Set(fields.map((field) => field.key)).size === fields.length,
    'Each field needs its own key.',
  );

/** For copies of validated fields. Without the input rules, a response encodes them about 15 times faster. */
export const copiedFieldsSchema = z.array(
  z.object({
    key: z.string(),
    type: fieldTypeSchema,
    label: z.string(),
    required: z.boolean().optional(),
    options: z.array(z.string()).optional(),
  } satisfies Record<keyof FormField, z.ZodType>),
);

const answerSchema = z.union([
  z.string().max(MAX_TEXT_LENGTH),
  z.number(),
  z.boolean(),
  z.array(idSchema),
  pointSchema,
  lineStringSchema,
  polygonSchema,
  annotationSchema,
]);
export type Answer = z.infer<typeof answerSchema>;

export const answersSchema = z.record(z.string(), answerSchema);
export type Answers = z.infer<typeof answersSchema>;

/** Merged into the stored answers by key; null clears an answer. */
export const answerChangesSchema = z.record(z.string(), answerSchema.nullable());
export type AnswerChanges = z.infer<typeof answerChangesSchema>;
