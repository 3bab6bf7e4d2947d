import type { MapServices } from '../src/platform/mapServices.ts';
import type { TestNetwork } from './testNetwork.ts';

export interface TestMap {
  services: MapServices;
}

export function createTestMap(_network: TestNetwork): TestMap {
  return { services: {} };
}
