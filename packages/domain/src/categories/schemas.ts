import { z } from 'zod';
import { recordSchema } from '../records/schemas.ts';

export const categorySchema = recordSchema.extend({ name: z.string(), subCategories: z.array(z.string()) });
export type Category = z.infer<typeof categorySchema>;

export const DEFAULT_CATEGORIES: Pick<Category, 'name' | 'subCategories'>[] = [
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
