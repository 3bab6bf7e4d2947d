import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const NOTAM_ERRORS = {
  notam_period_invalid: { status: 400, message: 'Choose an end that is after the start.' },
  notam_surface_required: { status: 400, message: 'Choose the surfaces that it closes.' },
} as const satisfies ErrorDefinitions;
