import { createContext } from 'react';
import type { CoreServices } from './coreServices.ts';
import type { MapServices } from './mapServices.ts';
import type { MediaServices } from './mediaServices.ts';
import type { SpeciesServices } from './speciesServices.ts';
import { useRequiredContext } from './useRequiredContext.ts';

/** Everything that an entry point hands to the app. */
export type Services = CoreServices & MapServices & MediaServices & SpeciesServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
