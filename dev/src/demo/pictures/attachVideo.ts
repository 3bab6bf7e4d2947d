import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaEntity } from '@airfield/domain/media/schemas';
import { readResponse, type ApiClient } from '@airfield/testing/apiClient';
import { uploadMedia } from '@airfield/testing/factories/media';
import { renderPicture } from './attachPicture.ts';

/** An H.264 clip that moves from the `cracks` picture to the `pothole` picture. */
export const DEMO_VIDEO_PATH = path.join(import.meta.dirname, 'pavement.mp4');
const DURATION_MS = 6000;

export async function attachVideo(client: ApiClient, entity: MediaEntity, entityId: string): Promise<void> {
  const { key } = await uploadMedia(client, {
    entity,
    entityId,
    fileName: 'IMG_2060.mp4',
    mime: 'video/mp4',
    durationMs: DURATION_MS,
    bytes: await readFile(DEMO_VIDEO_PATH),
  });
  await readResponse(
    await client.fetch(`/media/${key}/thumbnail`, {
      method: 'PUT',
      headers: { 'content-type': 'image/jpeg' },
      body: new Uint8Array(await renderPicture('cracks')),
    }),
  );
}
