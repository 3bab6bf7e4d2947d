import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const WAREHOUSE_ERRORS = {} as const satisfies ErrorDefinitions;
