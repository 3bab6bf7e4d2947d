import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const DIRECTORY_ERRORS = {
  invalid_lease_term: { status: 400, message: 'A lease cannot end before it starts.' },
} as const satisfies ErrorDefinitions;
