import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const IMPORT_ERRORS = {} as const satisfies ErrorDefinitions;
