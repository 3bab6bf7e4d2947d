import type { FastifyReply } from 'fastify';
import type { WriteContext } from '../database/context.ts';
import { runTransaction } from '../database/runTransaction.ts';
import { runIdempotently } from './runIdempotently.ts';

/**
 * Runs a route's write in one transaction with its idempotency record, and sets the reply's status to the
 * one that the route's response schema declares.
 */
export async function runWrite<Result>(
  reply: FastifyReply,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  const { request } = reply;
  const { database, userId, now } = request.memberContext;
  const result = await runTransaction(database, { actorId: userId, now }, (transaction) =>
    runIdempotently({ ...request.memberContext, database: transaction }, request, write),
  );

  const [successStatus = 200] = Object.keys(request.routeOptions.schema?.response ?? {});
  reply.code(Number(successStatus));
  return result;
}
