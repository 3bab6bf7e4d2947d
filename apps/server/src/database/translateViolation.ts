import type { ErrorCode } from '@airfield/domain/errors/catalog';
import { DomainError } from '@airfield/domain/errors/DomainError';
import pg from 'pg';

/** Returns a rejection handler that reports a violation of `constraintName` as `code`, and rethrows other errors. */
export function translateViolation(constraintName: string, code: ErrorCode): (error: unknown) => never {
  return (error) => {
    const isViolation = error instanceof pg.DatabaseError && error.constraint === constraintName;
    throw isViolation ? new DomainError(code, error.message) : error;
  };
}
