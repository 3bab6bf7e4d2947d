import type { MapServices } from '@airfield/mobile/src/platform/mapServices.ts';

export function createMapServices(): MapServices {
  return {};
}
