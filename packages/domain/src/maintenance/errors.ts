import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const MAINTENANCE_ERRORS = {
  reading_too_low: {
    status: 409,
    message:
      'This is lower than the last reading, {previousReading}. Enter it again to confirm that the meter was replaced.',
  },
  reading_not_latest: { status: 409, message: 'Only the latest reading of a meter can be removed.' },
} as const satisfies ErrorDefinitions;
