import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const ASSET_ERRORS = {
  not_a_runway_light: { status: 400, message: 'Choose only runway and approach lights.' },
} as const satisfies ErrorDefinitions;
