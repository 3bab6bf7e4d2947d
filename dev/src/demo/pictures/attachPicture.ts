import type { Media, MediaEntity } from '@airfield/domain/media/schemas';
import type { ApiClient } from '@airfield/testing/apiClient';
import { uploadMedia } from '@airfield/testing/factories/media';
import { memoize } from 'es-toolkit/function';
import sharp from 'sharp';
import { drawCracks, drawLooseBolt, drawPavementPatch, drawPothole, drawWornMarking } from './pavement.ts';
import {
  drawEdgeLights,
  drawFadedSign,
  drawFence,
  drawHoldSign,
  drawTornWindsock,
  drawWindsock,
} from './scenes.ts';
import { buildSvg } from './svg.ts';

const PICTURES = {
  pothole: drawPothole,
  cracks: drawCracks,
  pavementPatch: drawPavementPatch,
  wornMarking: drawWornMarking,
  looseBolt: drawLooseBolt,
  windsock: drawWindsock,
  tornWindsock: drawTornWindsock,
  holdSign: drawHoldSign,
  fadedSign: drawFadedSign,
  fence: drawFence,
  edgeLights: drawEdgeLights,
};
export type PictureName = keyof typeof PICTURES;

const FIRST_PHOTO_NUMBER = 2041;

/** Returns a JPEG, which is rendered once for each process. */
export const renderPicture = memoize((name: PictureName): Promise<Buffer> =>
  sharp(Buffer.from(buildSvg(PICTURES[name]())))
    .jpeg()
    .toBuffer(),
);

export async function attachPicture(
  client: ApiClient,
  entity: MediaEntity,
  entityId: string,
  name: PictureName,
): Promise<Media> {
  const fileName = `IMG_${FIRST_PHOTO_NUMBER + Object.keys(PICTURES).indexOf(name)}.jpg`;
  return uploadMedia(client, {
    entity,
    entityId,
    fileName,
    mime: 'image/jpeg',
    bytes: await renderPicture(name),
  });
}
