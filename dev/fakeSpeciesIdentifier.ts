import type { SpeciesIdentifier } from '@airfield/mobile/src/platform/speciesServices.ts';

export function createFakeSpeciesIdentifier(): SpeciesIdentifier {
  return {
    name: 'Demo suggestions (fixed list)',
    identify: () =>
      Promise.resolve([
        { species: 'Canada goose', confidence: 0.82 },
        { species: 'Snow goose', confidence: 0.06 },
      ]),
  };
}
