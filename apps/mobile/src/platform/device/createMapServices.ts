import type { MapServices } from '../mapServices.ts';

export function createMapServices(): MapServices {
  return {};
}
