import { randomUUID } from 'node:crypto';
import { getMediaPath } from '@airfield/domain/media/rules';
import type { Media, MediaEntity } from '@airfield/domain/media/schemas';
import { readResponse, type ApiClient } from '../apiClient.ts';

/** A PNG of one pixel. */
export const PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export interface MediaFixture {
  id?: string;
  entity?: MediaEntity;
  entityId?: string;
  fileName?: string;
  durationMs?: number;
  mime?: string;
  bytes?: Uint8Array;
}

/** Uploads a photo, unless `mime` and `bytes` say otherwise. */
export async function uploadMedia(
  client: ApiClient,
  { id = randomUUID(), mime = 'image/png', bytes = PHOTO_BYTES, ...query }: MediaFixture = {},
): Promise<Media> {
  const parameters = new URLSearchParams(
    Object.entries({ fileName: 'photo.png', ...query }).map(([name, value]): [string, string] => [
      name,
      String(value),
    ]),
  );
  return readResponse(
    await client.fetch(`${getMediaPath(client.airportId, id)}?${parameters.toString()}`, {
      method: 'PUT',
      headers: { 'content-type': mime },
      body: bytes as Uint8Array<ArrayBuffer>,
    }),
  );
}
