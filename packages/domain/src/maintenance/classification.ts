import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, MAX_TITLE_LENGTH } from '../records/schemas.ts';

/** What schedules, meters and occurrences are filed under. */
export const classificationSchema = z.object({
  assetId: z.uuid('Choose an asset.').toLowerCase(),
  category: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Choose a category to continue.'),
  subCategory: createTextSchema(MAX_TITLE_LENGTH).min(1).nullable(),
});
export type Classification = z.infer<typeof classificationSchema>;

export const categoryQuerySchema = z.object({
  category: createTextSchema(MAX_TITLE_LENGTH).optional(),
  subCategory: createTextSchema(MAX_TITLE_LENGTH).optional(),
});
export type CategoryQuery = z.infer<typeof categoryQuerySchema>;

export function matchesCategory(record: Classification, { category, subCategory }: CategoryQuery): boolean {
  return (!category || record.category === category) && (!subCategory || record.subCategory === subCategory);
}
