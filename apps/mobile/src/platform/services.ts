import { createContext } from 'react';
import type { CoreServices } from './coreServices.ts';
import { useRequiredContext } from './useRequiredContext.ts';

/** Everything that an entry point hands to the app. */
export type Services = CoreServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
