import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const DIRECTORY_ERRORS = {} as const satisfies ErrorDefinitions;
