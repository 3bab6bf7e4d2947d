import { hash } from 'node:crypto';
import { DomainError } from '@airfield/domain/errors/DomainError';
import { assertScopeAccess } from '@airfield/domain/members/permissions';
import type { Scope } from '@airfield/domain/members/schemas';
import type { FastifyRequest } from 'fastify';
import type { WriteContext } from '../database/context.ts';
import { assertAudienceAccess, findRecordAudiences } from '../features/records/recordAccess.ts';

const MAX_KEY_LENGTH = 200;

/** The member may have lost access to the record since the first response was stored. */
async function assertReplayAccess(context: WriteContext, response: unknown): Promise<void> {
  const { id, scope = null } = (response ?? {}) as { id?: string; scope?: Scope | null };
  assertScopeAccess(context.membership, scope);
  const record = id === undefined ? undefined : await findRecordAudiences(context, id);
  if (record) assertAudienceAccess(context, ...record.audiences);
}

/** Runs `write` once per `Idempotency-Key`; a repeat returns the first result. */
export async function runIdempotently<Result>(
  context: WriteContext,
  request: FastifyRequest,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string') return write(context);
  if (key.length === 0 || key.length > MAX_KEY_LENGTH) {
    throw new DomainError(
      'invalid_input',
      `Idempotency-Key has ${key.length} characters; expected 1 to ${MAX_KEY_LENGTH}`,
    );
  }

  const { database, userId, now } = context;
  const requestHash = hash('sha256', JSON.stringify([request.method, request.url, request.body]));
  // A concurrent request with the same key waits here until the first commits or rolls back.
  const insertedKey = await database
    .insertInto('idempotencyKeys')
    .values({ userId, key, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (insertedKey) {
    const result = await write(context);
    await database
      .updateTable('idempotencyKeys')
      .set({ response: JSON.stringify(result ?? null) })
      .where('userId', '=', userId)
      .where('key', '=', key)
      .execute();
    return result;
  }

  const stored = await database
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) {
    throw new DomainError(
      'idempotency_key_reused',
      `Idempotency-Key ${key} was used for a different request`,
    );
  }
  await assertReplayAccess(context, stored.response);
  return (stored.response ?? undefined) as Result;
}
