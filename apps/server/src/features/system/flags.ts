import { DEFAULT_FLAGS, type Flags } from '@airfield/domain/system/schemas';
import type { Services } from '../../services.ts';

export function getFlags({ speciesClassifier, disabledFlags }: Services): Flags {
  return {
    ...DEFAULT_FLAGS,
    species_id: speciesClassifier !== null,
    ...Object.fromEntries(disabledFlags.map((name) => [name, false])),
  };
}
