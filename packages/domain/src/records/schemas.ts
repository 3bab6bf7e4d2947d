import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const versionSchema = z.int32().positive();

/**
 * Limits the year in requests and forms, because a time zone or an added period can give the year 9999 a fifth
 * digit, which no response can hold. A codec, unlike a refinement, leaves derived values in responses unchecked.
 */
function limitYear(schema: z.ZodISODate | z.ZodISODateTime, format: string): z.ZodType<string, string> {
  return z.codec(schema, z.string().meta({ format }), {
    decode(value, { issues }) {
      if (value < '1900' || value >= '3000')
        issues.push({ code: 'custom', input: value, message: 'Use a year from 1900 to 2999.' });
      return value;
    },
    encode: (value) => value,
  });
}

export function createInstantSchema(missingMessage?: string): z.ZodType<string, string> {
  return limitYear(z.iso.datetime({ offset: true, error: missingMessage, abort: true }), 'date-time');
}

export function createDateSchema(missingMessage?: string): z.ZodType<string, string> {
  return limitYear(z.iso.date({ error: missingMessage, abort: true }), 'date');
}

export const instantSchema = createInstantSchema();
export const dateSchema = createDateSchema();

/** Accepts the keys of `definitions`, such as a map of labels. */
export function createEnumSchema<Value extends string>(
  definitions: Record<Value, unknown>,
  missingMessage?: string,
): z.ZodEnum<z.util.ToEnum<Value>> {
  return z.enum(Object.keys(definitions) as Value[], missingMessage);
}

export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5000;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** `missingMessage` is shown to users under the empty field. */
export function createRequiredTextSchema(maxLength: number, missingMessage: string): z.ZodString {
  return z
    .string(missingMessage)
    .trim()
    .min(1, missingMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title.');
export const nameSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a name.');
export const reasonSchema = createRequiredTextSchema(MAX_TEXT_LENGTH, 'Give a reason.');
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);

/** The fields that every airport-owned record has. */
export const recordSchema = z.object({
  id: idSchema,
  version: versionSchema,
  createdAt: instantSchema,
  createdBy: idSchema.nullable(),
  updatedAt: instantSchema,
  updatedBy: idSchema.nullable(),
});
export type BaseRecord = z.infer<typeof recordSchema>;

export const actionSchema = z.object({
  version: versionSchema.optional(),
  performedAt: instantSchema.optional(),
});
export type ActionInput = z.infer<typeof actionSchema>;

/** An action that attests to the record's content, so the caller must state the version it saw. */
export const versionedActionSchema = actionSchema.extend({ version: versionSchema });

export const reasonActionSchema = actionSchema.extend({ reason: reasonSchema });
export type ReasonActionInput = z.infer<typeof reasonActionSchema>;

export const deleteQuerySchema = z.object({ reason: reasonSchema.optional() });
export type DeleteQuery = z.infer<typeof deleteQuerySchema>;
