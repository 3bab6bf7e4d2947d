import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const MAINTENANCE_ERRORS = {} as const satisfies ErrorDefinitions;
