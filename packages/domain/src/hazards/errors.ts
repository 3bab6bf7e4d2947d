import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const HAZARD_ERRORS = {} as const satisfies ErrorDefinitions;
