import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const IMPORT_ERRORS = {
  import_too_large: {
    status: 413,
    message: 'This file is too large. Split it into files of up to 50 MB and 100,000 rows.',
  },
  import_format_unsupported: { status: 400, message: 'Save the file as {formats}, and choose it again.' },
  import_unreadable: { status: 400, message: 'This file cannot be read. {reason}' },
  import_empty: { status: 400, message: 'This file has no rows to import.' },
  import_refused: {
    status: 409,
    message: 'Nothing was imported, because the file no longer fits the airport’s records. Check it again.',
  },
} as const satisfies ErrorDefinitions;
