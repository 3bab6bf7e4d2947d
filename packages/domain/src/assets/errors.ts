import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const ASSET_ERRORS = {} as const satisfies ErrorDefinitions;
