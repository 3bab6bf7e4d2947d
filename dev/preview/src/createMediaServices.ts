import type { MediaServices } from '@airfield/mobile/src/platform/mediaServices.ts';

export function createMediaServices(): MediaServices {
  return {};
}
