import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();
export const versionSchema = z.int32().positive();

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
