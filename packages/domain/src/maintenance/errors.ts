import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const MAINTENANCE_ERRORS = {
  reading_too_low: {
    status: 409,
    message:
      'This is lower than the last reading, {previousReading}. Enter it again to confirm that the meter was replaced.',
  },
} as const satisfies ErrorDefinitions;
