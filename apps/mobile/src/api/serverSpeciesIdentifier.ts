import type { Flags } from '@airfield/domain/system/schemas';
import type { SpeciesIdentifier } from '../platform/speciesServices.ts';
import type { ApiClient } from './apiClient.ts';

export function createServerSpeciesIdentifier(api: ApiClient, flags: Flags): SpeciesIdentifier | null {
  if (!flags.species_id) return null;
  return {
    name: 'Image recognition on your server',
    identify: (mediaId) => api.request({ method: 'POST', path: '/species/identify', body: { mediaId } }),
  };
}
