import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const ACCOUNT_ERRORS = {
  invalid_code: {
    status: 400,
    message: 'This code is wrong or has expired. Check it, or ask for a new one.',
  },
  incorrect_password: { status: 400, message: 'That is not your current password.' },
  invalid_credentials: { status: 401, message: 'Invalid credentials.' },
  unauthenticated: { status: 401, message: 'Your session has ended. Sign in again.' },
  already_member: {
    status: 409,
    message: 'This person is already a member. Open them in the list to change their access.',
  },
  last_manager: { status: 409, message: 'The airport needs a manager. Make someone else a manager first.' },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again in 15 minutes.' },
} as const satisfies ErrorDefinitions;
