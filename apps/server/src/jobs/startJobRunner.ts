import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run } from 'graphile-worker';
import { QUEUE_JOBS } from '../features/queueJobs.ts';
import type { Services } from '../services.ts';
import type { QueueJob } from './rule.ts';
import { applyTimeBasedRules } from './timeBasedRules.ts';

const QUEUE_POLL_INTERVAL_MS = 1000;

async function pollQueue(
  job: QueueJob,
  services: Services,
  logger: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await job(services, logger, signal).catch((error: unknown) =>
      logger.error({ err: error }, `${job.name} failed`),
    );
    await sleep(QUEUE_POLL_INTERVAL_MS);
  }
}

/** graphile-worker gives each minute's rules to one of the processes that share the database. */
export async function startJobRunner(
  services: Services,
  logger: FastifyBaseLogger,
): Promise<{ stop: () => Promise<void> }> {
  const runner = await run({
    pgPool: services.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(
      () => (level: string, message) => (level === 'error' ? logger.error(message) : logger.debug(message)),
    ),
    crontab: '* * * * * applyTimeBasedRules ?max=1',
    taskList: { applyTimeBasedRules: () => applyTimeBasedRules(services, logger) },
  });
  // Catch up after downtime without waiting for the next minute.
  await runner.addJob('applyTimeBasedRules', {}, { maxAttempts: 1 });

  const abortController = new AbortController();
  const pollers = QUEUE_JOBS.map((job) => pollQueue(job, services, logger, abortController.signal));
  return {
    async stop() {
      abortController.abort();
      await Promise.all([runner.stop(), ...pollers]);
    },
  };
}
