import path from 'node:path';
import { createDatabase, getDevelopmentDatabaseUrl, hasDatabase } from '@airfield/testing/server/databases';
import { startLocalServer, type LocalServer } from '@airfield/testing/server/startLocalServer';
import { allowPreviewOrigin } from './allowPreviewOrigin.ts';
import { seedDemoData } from './demo/seedDemoData.ts';
import { SERVER_PORT } from './ports.ts';

const DEFAULT_MEDIA_DIRECTORY = path.join(import.meta.dirname, '../../.data/media');
const DEFAULT_SPECIES_DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data/species');

export function getSpeciesDataDirectory(): string {
  return process.env.SPECIES_DATA_DIRECTORY || DEFAULT_SPECIES_DATA_DIRECTORY;
}

/** Creates the database if it is absent, and seeds it if it has no airport. */
export async function startDevelopmentServer(host: string): Promise<LocalServer> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);

  const mediaDirectory = process.env.MEDIA_DIRECTORY ?? DEFAULT_MEDIA_DIRECTORY;
  const server = await startLocalServer(databaseUrl, mediaDirectory, {
    host,
    port: SERVER_PORT,
    speciesDataDirectory: getSpeciesDataDirectory(),
    extendServer: allowPreviewOrigin,
  });
  if (!(await server.services.database.selectFrom('airports').select('id').executeTakeFirst())) {
    console.log('Writing the demo data…');
    await seedDemoData(server);
    // The seeded alerts are history, so their mail is not sent.
    await server.services.database.deleteFrom('outgoingMail').execute();
  }
  return server;
}
