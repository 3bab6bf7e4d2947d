import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import { createRequiredTextSchema, idSchema, recordSchema, versionSchema } from '../records/schemas.ts';

export const MAX_CATEGORY_NAME_LENGTH = 60;
const MAX_SUB_CATEGORY_COUNT = 50;

const categoryNameSchema = createRequiredTextSchema(MAX_CATEGORY_NAME_LENGTH, 'Enter a name.');

export const categoryFieldsSchema = z.object({
  name: categoryNameSchema,
  subCategories: z
    .array(categoryNameSchema)
    .max(MAX_SUB_CATEGORY_COUNT, `Use at most ${MAX_SUB_CATEGORY_COUNT} sub-categories.`)
    .refine(
      (names) => uniqBy(names, (name) => name.toLowerCase()).length === names.length,
      'List each sub-category once.',
    ),
});
export type CategoryFields = z.infer<typeof categoryFieldsSchema>;

export const categorySchema = recordSchema.extend(categoryFieldsSchema.shape);
export type Category = z.infer<typeof categorySchema>;

export const newCategorySchema = categoryFieldsSchema
  .partial({ subCategories: true })
  .extend({ id: idSchema.optional() });
export type NewCategory = z.infer<typeof newCategorySchema>;

export const categoryPatchSchema = categoryFieldsSchema.partial().extend({ version: versionSchema });
export type CategoryPatch = z.infer<typeof categoryPatchSchema>;

export const DEFAULT_CATEGORIES: CategoryFields[] = [
  { name: 'Electrical', subCategories: ['Airfield lighting', 'Regulators', 'Generators'] },
  { name: 'Pavement', subCategories: ['Crack sealing', 'Rubber removal', 'Patching'] },
  { name: 'Markings', subCategories: ['Runway', 'Taxiway', 'Apron'] },
  { name: 'Signs', subCategories: [] },
  { name: 'Navigational aids', subCategories: ['Windsocks', 'PAPI', 'Beacon'] },
  { name: 'Grounds', subCategories: ['Mowing', 'Drainage', 'Safety areas'] },
  { name: 'Fencing', subCategories: ['Gates', 'Perimeter'] },
  { name: 'Fleet', subCategories: ['Sweepers', 'Snow equipment', 'Rescue vehicles'] },
  { name: 'Buildings', subCategories: ['HVAC', 'Plumbing', 'Jet bridges'] },
  { name: 'Other', subCategories: [] },
];
