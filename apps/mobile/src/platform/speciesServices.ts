import type { Suggestion } from '@airfield/domain/species/schemas';
import type { Flags } from '@airfield/domain/system/schemas';
import type { ApiClient } from '../api/apiClient.ts';

export interface SpeciesIdentifier {
  /** Shown to users with the suggestions. */
  name: string;
  /** Returns suggestions for an uploaded photo, in descending order of confidence. */
  identify: (mediaId: string) => Promise<Suggestion[]>;
}

export interface SpeciesServices {
  /** Returns null if identification is not available. */
  createSpeciesIdentifier: (api: ApiClient, flags: Flags) => SpeciesIdentifier | null;
}
