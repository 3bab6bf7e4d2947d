import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const ACCOUNT_ERRORS = {
  invalid_credentials: { status: 401, message: 'Invalid credentials.' },
  unauthenticated: { status: 401, message: 'Your session has ended. Sign in again.' },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again in 15 minutes.' },
} as const satisfies ErrorDefinitions;
