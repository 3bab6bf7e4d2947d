import { z } from 'zod';
import { mediaSchema } from '../media/schemas.ts';
import {
  createEnumSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  recordSchema,
} from '../records/schemas.ts';

export const SPECIES_GROUP_LABELS = {
  goose: 'Geese and swans',
  duck: 'Ducks and other water birds',
  gull: 'Gulls and seabirds',
  wader: 'Herons, egrets and cranes',
  shorebird: 'Shorebirds',
  raptor: 'Hawks, eagles and falcons',
  vulture: 'Vultures',
  owl: 'Owls',
  dove: 'Doves and pigeons',
  swallow: 'Swallows, swifts and nighthawks',
  blackbird: 'Crows, blackbirds and starlings',
  songbird: 'Songbirds and other small birds',
  gamebird: 'Game birds',
  deer: 'Hoofed mammals',
  carnivore: 'Carnivores',
  small_mammal: 'Small mammals',
  bat: 'Bats',
  reptile: 'Reptiles',
  unknown: 'Unidentified',
};
export type SpeciesGroup = keyof typeof SPECIES_GROUP_LABELS;

export const speciesFieldsSchema = z.object({
  name: nameSchema,
  code: createTextSchema(20).toUpperCase().describe('The FAA code; may be empty'),
  group: createEnumSchema(SPECIES_GROUP_LABELS, 'Choose a group.'),
});
export type SpeciesFields = z.infer<typeof speciesFieldsSchema>;

/** A species that an airport adds to the catalog. */
export const airportSpeciesSchema = recordSchema.extend({
  ...speciesFieldsSchema.shape,
  media: z.array(mediaSchema),
});
export type AirportSpecies = z.infer<typeof airportSpeciesSchema>;

export const newSpeciesSchema = speciesFieldsSchema
  .partial({ code: true })
  .extend({ id: idSchema.optional() });
export type NewSpecies = z.infer<typeof newSpeciesSchema>;

const photoCreditSchema = z.object({ author: z.string(), license: z.string(), sourceUrl: z.string() });
export type PhotoCredit = z.infer<typeof photoCreditSchema>;

const catalogSpeciesSchema = speciesFieldsSchema.extend({
  nationalStrikeCount: z.int(),
  damageRate: z.number().describe('The share of national strikes that caused damage'),
  photoCredit: photoCreditSchema.nullable().describe('Null without a reference photo'),
});
export type CatalogSpecies = z.infer<typeof catalogSpeciesSchema>;

export const speciesCatalogSchema = z.object({ items: z.array(catalogSpeciesSchema) });

const speciesUsageSchema = z.object({
  name: z.string(),
  eventCount: z.int(),
  photoMediaId: idSchema.nullable().describe('The latest photo of a sighting'),
});
export type SpeciesUsage = z.infer<typeof speciesUsageSchema>;

export const speciesUsageListSchema = z.object({ items: z.array(speciesUsageSchema) });

export const identificationInputSchema = z.object({ mediaId: idSchema });

export const suggestionSchema = z.object({ species: z.string(), confidence: z.number() });
export type Suggestion = z.infer<typeof suggestionSchema>;
