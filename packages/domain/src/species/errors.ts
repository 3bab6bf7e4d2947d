import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const SPECIES_ERRORS = {
  species_exists: { status: 409, message: 'This species is already in the list.' },
  identification_unavailable: {
    status: 409,
    message: 'This server cannot identify species. Choose the species from the list.',
  },
  not_a_photo: { status: 400, message: 'Only a photo can be identified.' },
} as const satisfies ErrorDefinitions;
