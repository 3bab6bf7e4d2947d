import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const HAZARD_ERRORS = {
  actions_open: { status: 409, message: 'Finish every corrective action before you close this hazard.' },
  too_many_actions: { status: 409, message: 'A hazard can have at most {maxCount} corrective actions.' },
} as const satisfies ErrorDefinitions;
