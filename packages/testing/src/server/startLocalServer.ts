import { randomBytes } from 'node:crypto';
import { buildServer } from '@airfield/server/buildServer';
import { connectDatabase } from '@airfield/server/database/connectDatabase';
import { migrateDatabase } from '@airfield/server/database/migrateDatabase';
import { createSmtpMailer } from '@airfield/server/features/mail/mailer';
import { openMediaStore } from '@airfield/server/features/media/mediaStore';
import { openSpeciesData } from '@airfield/server/features/species/speciesData';
import type { Server } from '@airfield/server/http/fastifyTypes';
import type { Services } from '@airfield/server/services';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock.ts';
import { startMailbox, type Mailbox } from './mailbox.ts';

export interface LocalServerOptions {
  host?: string;
  port?: number;
  speciesDataDirectory?: string;
  /** Replaces the default services. */
  services?: Partial<Services>;
  /** Adds routes or plugins before the server listens. */
  extendServer?: (server: Server) => Promise<void>;
}

export interface LocalServer {
  url: string;
  fastify: Server;
  services: Services;
  clock: AdjustableClock;
  mailbox: Mailbox;
  stop: () => Promise<void>;
}

/** Starts the real server with an adjustable clock and no job runner, by default on a free loopback port. */
export async function startLocalServer(
  databaseUrl: string,
  mediaDirectory: string,
  options: LocalServerOptions = {},
): Promise<LocalServer> {
  const clock = createAdjustableClock();
  const mailbox = await startMailbox();
  const services: Services = {
    mailer: createSmtpMailer(mailbox.smtpUrl, 'airfield@example.com'),
    ...connectDatabase(databaseUrl),
    ...(await openSpeciesData(options.speciesDataDirectory)),
    clock,
    mediaStore: await openMediaStore(mediaDirectory),
    jwtSecret: randomBytes(32).toString('hex'),
    disabledFlags: [],
    ...options.services,
  };
  await migrateDatabase(services.database);

  const fastify: Server = await buildServer(services, { logger: { level: 'error' } });
  await options.extendServer?.(fastify);
  const url = await fastify.listen({ host: options.host ?? '127.0.0.1', port: options.port ?? 0 });

  async function stop(): Promise<void> {
    await fastify.close();
    await mailbox.stop();
    await services.speciesClassifier?.stop();
    await services.database.destroy();
  }
  return { url, fastify, services, clock, mailbox, stop };
}
