import { createTemporaryDatabase, dropDatabase, getDatabaseUrl } from './databases.ts';
import { registerFixtureRoutes } from './fixtureRoutes.ts';
import { startLocalServer, type LocalServer, type LocalServerOptions } from './startLocalServer.ts';

export interface TestServer extends LocalServer {
  databaseUrl: string;
}

/** Starts a server with the fixture routes on a temporary database, which `stop` drops. */
export async function startTestServer(options: LocalServerOptions = {}): Promise<TestServer> {
  const databaseName = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const databaseUrl = getDatabaseUrl(databaseName);
  const server = await startLocalServer(databaseUrl, {
    ...options,
    async extendServer(fastify) {
      await options.extendServer?.(fastify);
      await registerFixtureRoutes(fastify);
    },
  });

  async function stop(): Promise<void> {
    await server.stop();
    await dropDatabase(databaseName);
  }
  return { ...server, databaseUrl, stop };
}
