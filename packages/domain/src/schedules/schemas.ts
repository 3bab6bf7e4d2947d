import { z } from 'zod';
import { dateSchema, idSchema, recordSchema, versionSchema } from '../records/schemas.ts';

const MAX_ASSIGNEE_COUNT = 100;
const MAX_RRULE_LENGTH = 300;

/** Without the parts that select hours, minutes or seconds, a rule occurs at most once a day. */
const RRULE_PART_PATTERNS = [
  /^FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)$/,
  /^(INTERVAL|COUNT)=[1-9]\d{0,3}$/,
  /^UNTIL=\d{8}(T\d{6}Z)?$/,
  /^(BYDAY|WKST)=([+-]?[1-5])?(MO|TU|WE|TH|FR|SA|SU)(,([+-]?[1-5])?(MO|TU|WE|TH|FR|SA|SU))*$/,
  /^(BYMONTHDAY|BYSETPOS)=-?([1-9]|[12]\d|3[01])(,-?([1-9]|[12]\d|3[01]))*$/,
  /^BYMONTH=([1-9]|1[0-2])(,([1-9]|1[0-2]))*$/,
];

const rruleSchema = z
  .string()
  .max(MAX_RRULE_LENGTH)
  .overwrite((rrule) => rrule.replace(/^RRULE:/, ''))
  .refine(
    (rrule) =>
      rrule.includes('FREQ=') &&
      rrule.split(';').every((part) => RRULE_PART_PATTERNS.some((pattern) => pattern.test(part))),
    'Repeat daily, weekly, monthly or yearly. For several times a day, add a schedule for each time.',
  );

export const scheduleFieldsSchema = z.object({
  templateId: z.uuid('Choose a template.').toLowerCase(),
  rrule: rruleSchema,
  startDate: dateSchema.refine((date) => date.startsWith('20'), 'Choose a date from 2000 to 2099.'),
  localTime: z.iso.time({ precision: -1, error: 'Choose a time of day.' }),
  assigneeIds: z.array(idSchema).max(MAX_ASSIGNEE_COUNT, `Choose ${MAX_ASSIGNEE_COUNT} people or fewer.`),
});
export type ScheduleFields = z.infer<typeof scheduleFieldsSchema>;

export const scheduleSchema = recordSchema.extend({
  ...scheduleFieldsSchema.shape,
  /** The template's current name. */
  name: z.string(),
  isPaused: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const newScheduleSchema = scheduleFieldsSchema.extend({ id: idSchema.optional() });
export type NewSchedule = z.infer<typeof newScheduleSchema>;

export const schedulePatchSchema = scheduleFieldsSchema
  .omit({ templateId: true })
  .extend({ isPaused: z.boolean() })
  .partial()
  .extend({ version: versionSchema });
export type SchedulePatch = z.infer<typeof schedulePatchSchema>;
