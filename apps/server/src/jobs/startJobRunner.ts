import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Services } from '../services.ts';
import { applyTimeBasedRules } from './timeBasedRules.ts';

/** graphile-worker gives each minute's job to one of the processes that share the database. */
export async function startJobRunner(services: Services, logger: FastifyBaseLogger): Promise<Runner> {
  const runner = await run({
    pgPool: services.pool,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(
      () => (level: string, message) => (level === 'error' ? logger.error(message) : logger.debug(message)),
    ),
    crontab: '* * * * * applyTimeBasedRules ?max=1',
    taskList: { applyTimeBasedRules: () => applyTimeBasedRules(services, logger) },
  });
  // Catch up after downtime without waiting for the next minute.
  await runner.addJob('applyTimeBasedRules', {}, { maxAttempts: 1 });
  return runner;
}
