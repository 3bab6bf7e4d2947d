import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const RECORD_ERRORS = {
  invalid_input: { status: 400, message: 'Some of what you entered is not valid.' },
  invalid_reference: { status: 400, message: 'Something this refers to no longer exists.' },
  no_access: { status: 403, message: 'No access.' },
  not_found: { status: 404, message: 'This record no longer exists. Someone may have deleted it.' },
  already_exists: { status: 409, message: 'This already exists.' },
  idempotency_key_reused: { status: 409, message: 'This change was already sent with different content.' },
  invalid_status: { status: 409, message: 'This record has already moved on to another step.' },
  reason_required: { status: 409, message: 'This is a Part 139 record. Give a reason to void it.' },
  record_in_use: { status: 409, message: 'This cannot be deleted while it is used by {dependents}.' },
  version_conflict: { status: 409, message: 'Someone else changed this in the meantime.' },
  payload_too_large: { status: 413, message: 'This is too large to send.' },
  internal_error: { status: 500, message: 'The server had a problem. Try again in a moment.' },
} as const satisfies ErrorDefinitions;
