import { STATUS_CODES } from 'node:http';
import { ERROR_CATALOG, type ErrorCode } from '@airfield/domain/errors/catalog';
import { DomainError } from '@airfield/domain/errors/DomainError';
import type { Problem } from '@airfield/domain/errors/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import type { Server } from './fastifyTypes.ts';

/** By SQLSTATE code, or by its two-character class. */
const ERROR_CODES_BY_SQL_STATE: Record<string, ErrorCode> = {
  // Data exception: a NUL character, or a number or date out of range.
  '22': 'invalid_input',
  '23503': 'invalid_reference',
  '23505': 'already_exists',
};

const UNWRITABLE_VOLUME_CODES = ['ENOSPC', 'EDQUOT', 'EROFS', 'EACCES'];

function convertDatabaseError(error: pg.DatabaseError): DomainError | undefined {
  const sqlState = error.code ?? '';
  const code = ERROR_CODES_BY_SQL_STATE[sqlState] ?? ERROR_CODES_BY_SQL_STATE[sqlState.slice(0, 2)];
  return code && new DomainError(code, error.message);
}

function convertFastifyError({
  validation,
  statusCode = 500,
  message,
}: FastifyError): DomainError | undefined {
  if (validation) {
    const entries = validation.map((issue): [string, string] => [
      issue.instancePath.slice(1).replaceAll('/', '.'),
      issue.message ?? 'Invalid value.',
    ]);
    return new DomainError('invalid_input', message, { errors: Object.fromEntries(entries) });
  }
  if (statusCode === 413) return new DomainError('payload_too_large', message);
  if (statusCode === 416) return new DomainError('range_not_satisfiable', message);
  return statusCode < 500 ? new DomainError('invalid_input', message) : undefined;
}

function toDomainError(error: Error): DomainError {
  if (error instanceof DomainError) return error;
  const { code = '' } = error as NodeJS.ErrnoException;
  if (UNWRITABLE_VOLUME_CODES.includes(code))
    return new DomainError('storage_unavailable', `writing to MEDIA_DIRECTORY failed with ${code}`);
  const clientError =
    error instanceof pg.DatabaseError
      ? convertDatabaseError(error)
      : convertFastifyError(error as FastifyError);
  return clientError ?? new DomainError('internal_error', 'unexpected error; the server log has its cause');
}

export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, extensions } = toDomainError(error);
  const { status } = ERROR_CATALOG[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');

  const problem: Problem = {
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: message,
    ...extensions,
  };
  reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

export function registerErrorHandlers(server: Server): void {
  server.setErrorHandler(sendProblem);
  server.setNotFoundHandler((request) => {
    throw new DomainError('not_found', `no route matches ${request.method} ${request.url}`);
  });
}
