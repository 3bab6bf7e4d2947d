import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const INSPECTION_ERRORS = {} as const satisfies ErrorDefinitions;
