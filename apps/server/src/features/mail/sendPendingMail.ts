import { addMinutes } from '@airfield/domain/time/airportTime';
import type { FastifyBaseLogger } from 'fastify';
import type { Services } from '../../services.ts';
import { composeMail } from './composeMail.ts';
import type { OutgoingMail } from './tables.ts';

/** Longer than the SMTP timeouts. If a process dies while sending, another takes the mail after this. */
const CLAIM_DURATION_MINUTES = 2;
const MAX_RETRY_DELAY_MINUTES = 15;
/** About a week of retries. */
const MAX_FAILURE_COUNT = 700;

function claimNextMail({ database, clock }: Services): Promise<OutgoingMail | undefined> {
  const now = clock.getNow();
  const nextId = database
    .selectFrom('outgoingMail')
    .select('id')
    .where('nextAttemptAt', '<=', now)
    .orderBy('failureCount')
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('outgoingMail')
    .set({ nextAttemptAt: addMinutes(now, CLAIM_DURATION_MINUTES) })
    .where('id', '=', nextId)
    .returningAll()
    .executeTakeFirst();
}

async function scheduleRetry(
  { database, clock }: Services,
  { id, failureCount }: OutgoingMail,
): Promise<void> {
  const delayMinutes = Math.min(2 ** failureCount / 4, MAX_RETRY_DELAY_MINUTES);
  await database
    .updateTable('outgoingMail')
    .set({ failureCount: failureCount + 1, nextAttemptAt: addMinutes(clock.getNow(), delayMinutes) })
    .where('id', '=', id)
    .execute();
}

async function sendOutgoingMail(
  services: Services,
  logger: FastifyBaseLogger,
  outgoingMail: OutgoingMail,
): Promise<void> {
  try {
    const mail = await composeMail(services, outgoingMail);
    if (mail) await services.mailer.sendMail(mail);
  } catch (error) {
    logger.warn(
      { err: error },
      `outgoing mail ${outgoingMail.id} failed on attempt ${outgoingMail.failureCount + 1}`,
    );
    if (outgoingMail.failureCount < MAX_FAILURE_COUNT) return scheduleRetry(services, outgoingMail);
  }
  await services.database.deleteFrom('outgoingMail').where('id', '=', outgoingMail.id).execute();
}

/** Sends all mail that is due, until `signal` aborts. Several processes can call it at once. */
export async function sendPendingMail(
  services: Services,
  logger: FastifyBaseLogger,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const outgoingMail = await claimNextMail(services);
    if (!outgoingMail) return;
    await sendOutgoingMail(services, logger, outgoingMail);
  }
}
