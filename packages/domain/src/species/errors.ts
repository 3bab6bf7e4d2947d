import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const SPECIES_ERRORS = {} as const satisfies ErrorDefinitions;
