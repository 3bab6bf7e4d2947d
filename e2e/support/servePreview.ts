import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { copyPreviewFiles } from '@airfield/dev/copyPreviewFiles';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/preview');

/** Builds the browser preview and serves it on a free loopback port. */
export async function servePreview(): Promise<{ url: string; stop: () => Promise<void> }> {
  await copyPreviewFiles();
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: path.join(PREVIEW_DIRECTORY, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
