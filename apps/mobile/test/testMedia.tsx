import type { MediaServices } from '../src/platform/mediaServices.ts';
import type { TestNetwork } from './testNetwork.ts';

export interface TestMedia {
  services: MediaServices;
}

export function createTestMedia(_network: TestNetwork): TestMedia {
  return { services: {} };
}
