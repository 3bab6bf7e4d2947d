import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from './databases.ts';
import { registerFixtureRoutes } from './fixtureRoutes.ts';
import { startLocalServer, type LocalServer, type LocalServerOptions } from './startLocalServer.ts';

export interface TestServer extends LocalServer {
  databaseUrl: string;
  mediaDirectory: string;
}

/** Starts a server with the fixture routes on a temporary database and media directory, which `stop` deletes. */
export async function startTestServer(options: LocalServerOptions = {}): Promise<TestServer> {
  const databaseName = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const databaseUrl = getDatabaseUrl(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'airfield-media-'));
  const server = await startLocalServer(databaseUrl, mediaDirectory, {
    ...options,
    async extendServer(fastify) {
      await options.extendServer?.(fastify);
      await registerFixtureRoutes(fastify);
    },
  });

  async function stop(): Promise<void> {
    await server.stop();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  }
  return { ...server, databaseUrl, mediaDirectory, stop };
}
