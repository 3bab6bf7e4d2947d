import type { ErrorDefinitions } from '../errors/ErrorDefinition.ts';

export const MEDIA_ERRORS = {
  file_empty: { status: 400, message: 'This file is empty.' },
  media_limit_reached: { status: 409, message: 'A record can have up to 20 files.' },
  media_locked: {
    status: 409,
    message: 'Files cannot be removed from a submitted, signed or Part 139 record.',
  },
  file_too_large: { status: 413, message: 'A file can be up to 100 MB.' },
  range_not_satisfiable: { status: 416, message: 'This part of the file does not exist.' },
  storage_unavailable: {
    status: 507,
    message:
      'The server has no room to store files right now. This one stays on your phone. Tell whoever runs the server.',
  },
} as const satisfies ErrorDefinitions;
