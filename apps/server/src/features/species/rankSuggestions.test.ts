import { describe, expect, it } from 'vitest';
import { parseBirdLabels, rankSuggestions } from './rankSuggestions.ts';

describe('suggestions', () => {
  const BIRD_NAMES = parseBirdLabels(
    'Columba livia domestica (Feral Pigeon)\nColumba livia (Rock Pigeon)\nbackground',
  );
  const IMAGENET_ROBIN_CLASS = 16;
  const IMAGENET_COYOTE_CLASS = 273;
  const buildProbabilities = (classIndex) => Array(1001).fill(0).with(classIndex, 0.8);

  it('add the scores of subspecies to their species', () => {
    expect(rankSuggestions(BIRD_NAMES, [0.3, 0.4, 0.3], buildProbabilities(IMAGENET_ROBIN_CLASS))).toEqual([
      { species: 'Rock pigeon', confidence: 0.7 },
    ]);
  });

  it('ignore the bird model if the image has no bird', () => {
    expect(rankSuggestions(BIRD_NAMES, [0, 0.9, 0.1], buildProbabilities(IMAGENET_COYOTE_CLASS))).toEqual([
      { species: 'Coyote', confidence: 0.8 },
    ]);
  });
});
