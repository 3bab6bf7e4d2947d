import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const WORK_ORDER_ERRORS = {
  invalid_assignee: { status: 400, message: 'This person cannot be given this work. Choose someone else.' },
  unknown_category: { status: 400, message: 'This category no longer exists. Choose another.' },
  already_signed: { status: 409, message: 'You have signed one step. Someone else must sign the next.' },
  invoice_signed: {
    status: 409,
    message: 'This invoice is part of the signed record and cannot be removed.',
  },
} as const satisfies ErrorDefinitions;
