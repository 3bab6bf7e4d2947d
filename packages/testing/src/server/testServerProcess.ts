import { startTestServer } from './startTestServer.ts';

// Forked by Jest's global setup, which receives the address and disconnects to stop the server.
const server = await startTestServer();
process.once('disconnect', () => void server.stop());
process.send?.(server.url);
