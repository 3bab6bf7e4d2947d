import { startTestServer } from './startTestServer.ts';

// Forked by Jest's global setup, which receives the address and disconnects to stop the server.
const server = await startTestServer();
// A cold transform can block a Jest worker past the default timeout. It would then reuse a closed connection.
server.fastify.server.keepAliveTimeout = 0;
process.once('disconnect', () => void server.stop());
process.send?.(server.url);
