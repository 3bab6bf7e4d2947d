import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const MEDIA_ERRORS = {} as const satisfies ErrorDefinitions;
