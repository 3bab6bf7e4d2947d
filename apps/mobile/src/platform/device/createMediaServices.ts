import type { MediaServices } from '../mediaServices.ts';

export function createMediaServices(): MediaServices {
  return {};
}
