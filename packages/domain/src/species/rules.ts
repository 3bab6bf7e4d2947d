import type { Suggestion } from './schemas.ts';

const MIN_RELIABLE_CONFIDENCE = 0.5;

/** False means "not sure". `suggestions` are in descending order of confidence. */
export function isConfident([bestSuggestion]: Suggestion[]): boolean {
  return (bestSuggestion?.confidence ?? 0) >= MIN_RELIABLE_CONFIDENCE;
}
