import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const INSPECTION_ERRORS = {
  template_archived: { status: 409, message: 'This template is archived. Restore it to schedule it.' },
  template_scheduled: {
    status: 409,
    message: 'This template is scheduled. Pause or delete its schedules first.',
  },
} as const satisfies ErrorDefinitions;
