import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const NOTAM_ERRORS = {} as const satisfies ErrorDefinitions;
