import { allowPreviewOrigin } from '@airfield/dev/allowPreviewOrigin';
import { seedDemoData } from '@airfield/dev/demo/seedDemoData';
import { startTestServer } from '@airfield/testing/server/startTestServer';
import { servePreview } from './servePreview.ts';

/** Starts a server with fresh demo data and the built preview. Returns Playwright's teardown. */
export default async function startDemoEnvironment(): Promise<() => Promise<void>> {
  const server = await startTestServer({ extendServer: allowPreviewOrigin });
  const [preview] = await Promise.all([servePreview(), seedDemoData(server)]);
  process.env.SERVER_URL = server.url;
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    await preview.stop();
    await server.stop();
  };
}
