import type { Suggestion } from '@airfield/domain/species/schemas';
import { orderBy } from 'es-toolkit/array';
import { range, round, sumBy } from 'es-toolkit/math';
import { capitalize } from 'es-toolkit/string';
import { findCatalogSpecies } from './catalog.ts';

const MAX_SUGGESTION_COUNT = 3;
const MIN_CONFIDENCE = 0.05;

const IMAGENET_BIRD_CLASSES = [...range(8, 26), ...range(81, 102), ...range(128, 148)];
/** The bird model's scores count in full once ImageNet's bird classes add up to this probability. */
const FULL_WEIGHT_BIRD_PROBABILITY = 0.25;

const IMAGENET_CLASSES_BY_SPECIES: Record<string, number[]> = {
  // ImageNet has no deer; these classes are its antelopes.
  'White-tailed deer': [352, 353, 354],
  Coyote: [270, 272, 273],
  'Red fox': [278, 279],
  Bobcat: [288],
  'Striped skunk': [362],
  'Eastern cottontail': [331, 332],
  'Nine-banded armadillo': [364],
  'Feral hog': [343],
  'American alligator': [51],
};

/**
 * Returns the species name of each class. A label reads "Genus species [subspecies] (Common Name)"; a subspecies
 * takes the name of its species, and the background class has none.
 */
export function parseBirdLabels(labelText: string): (string | undefined)[] {
  const labels = labelText
    .split('\n')
    .map((line) => /^(?<binomial>\S+ \S+) (?<subspecies>[^(]*)\((?<commonName>.+)\)/.exec(line)?.groups);

  return labels.map((label) => {
    const speciesLabel = labels.find((other) => other?.binomial === label?.binomial && !other?.subspecies);
    const name = (speciesLabel ?? label)?.commonName;
    return name && (findCatalogSpecies(name)?.name ?? capitalize(name));
  });
}

function sumProbabilities(probabilities: number[], classIndexes: number[]): number {
  return sumBy(classIndexes, (classIndex) => probabilities[classIndex] ?? 0);
}

/** The bird model names a bird in any image, so its scores are weighted by whether the ImageNet model detects one. */
export function rankSuggestions(
  birdNames: (string | undefined)[],
  birdProbabilities: number[],
  imageNetProbabilities: number[],
): Suggestion[] {
  const birdProbability = sumProbabilities(imageNetProbabilities, IMAGENET_BIRD_CLASSES);
  const birdWeight = Math.min(1, birdProbability / FULL_WEIGHT_BIRD_PROBABILITY);

  const scores = new Map<string, number>();
  for (const [classIndex, probability] of birdProbabilities.entries()) {
    const species = birdNames[classIndex];
    if (species) scores.set(species, (scores.get(species) ?? 0) + probability * birdWeight);
  }
  for (const [species, classIndexes] of Object.entries(IMAGENET_CLASSES_BY_SPECIES))
    scores.set(species, sumProbabilities(imageNetProbabilities, classIndexes));

  const suggestions = [...scores]
    .map(([species, score]) => ({ species, confidence: round(score, 2) }))
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  return orderBy(suggestions, ['confidence'], ['desc']).slice(0, MAX_SUGGESTION_COUNT);
}
