import type { SpeciesFields, Suggestion } from './schemas.ts';

const MIN_RELIABLE_CONFIDENCE = 0.5;

/** False means "not sure". `suggestions` are in descending order of confidence. */
export function isConfident([bestSuggestion]: Suggestion[]): boolean {
  return (bestSuggestion?.confidence ?? 0) >= MIN_RELIABLE_CONFIDENCE;
}

/** Sources differ in letter case, hyphens and apostrophes, as in "Night-Heron" and "night heron". */
function getLookupKey(nameOrCode: string): string {
  return nameOrCode.toLowerCase().replaceAll('-', ' ').replace(/['’]/g, '');
}

/** Returns a lookup by name or FAA code. */
export function indexSpecies<Species extends SpeciesFields>(
  speciesList: Species[],
): (nameOrCode: string) => Species | undefined {
  const speciesByKey = new Map<string, Species>();
  for (const species of speciesList) {
    speciesByKey.set(getLookupKey(species.name), species);
    if (species.code) speciesByKey.set(getLookupKey(species.code), species);
  }
  return (nameOrCode) => speciesByKey.get(getLookupKey(nameOrCode));
}
