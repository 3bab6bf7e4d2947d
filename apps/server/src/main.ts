import { buildServer } from './buildServer.ts';
import { readServerConfig } from './config.ts';
import { connectDatabase } from './database/connectDatabase.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';
import { exitWithError } from './exitWithError.ts';
import { createSmtpMailer } from './features/mail/mailer.ts';
import { openMediaStore } from './features/media/mediaStore.ts';
import { openSpeciesData } from './features/species/speciesData.ts';
import { startJobRunner } from './jobs/startJobRunner.ts';
import { systemClock, type Services } from './services.ts';

async function startProductionServer(): Promise<void> {
  const config = readServerConfig(process.env);
  const services: Services = {
    ...connectDatabase(config.DATABASE_URL),
    ...(await openSpeciesData(config.SPECIES_DATA_DIRECTORY)),
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: await openMediaStore(config.MEDIA_DIRECTORY),
    jwtSecret: config.JWT_SECRET,
    disabledFlags: config.DISABLED_FLAGS,
  };
  await migrateDatabase(services.database);

  const server = await buildServer(services, { logger: true, trustProxy: config.TRUSTED_PROXIES });
  if (!services.speciesClassifier)
    server.log.warn('flag species_id is off: SPECIES_DATA_DIRECTORY is not set or has no models');
  const jobRunner = await startJobRunner(services, server.log);
  await server.listen({ host: config.HOST, port: config.PORT });

  async function stopServer(): Promise<void> {
    await Promise.all([server.close(), jobRunner.stop()]);
    await services.speciesClassifier?.stop();
    await services.database.destroy();
  }
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void stopServer().catch(exitWithError));
}

await startProductionServer().catch(exitWithError);
