import type { WildlifeEventFields } from '@airfield/domain/wildlife/schemas';
import type { Point } from '../airfield/geometry.ts';

export interface SpeciesProfile {
  species: string;
  /** From January to December. */
  sightingsPerMonth: number[];
  strikesPerSighting: number;
  damageProbability: number;
  peakHours: number[];
  maxCount: number;
  activities: string[];
  habitats: Point[];
  controlAction: WildlifeEventFields['controlAction'];
}

const POND: Point = [-1350, 820];
const NORTH_GRASS: Point = [-300, 780];
const SOUTH_GRASS: Point = [-700, -760];
const EAST_INFIELD: Point = [850, 0];
const EAST_FENCE: Point = [1500, -350];

// prettier-ignore
export const SPECIES_PROFILES: SpeciesProfile[] = [
  {
    species: 'Canada goose', sightingsPerMonth: [16, 14, 14, 6, 3, 2, 2, 4, 9, 17, 20, 18],
    strikesPerSighting: 0.03, damageProbability: 0.6, peakHours: [7, 16], maxCount: 60,
    activities: ['feeding', 'loafing', 'flying'], habitats: [POND, POND, NORTH_GRASS], controlAction: 'pyrotechnics',
  },
  {
    species: 'Horned lark', sightingsPerMonth: [9, 8, 8, 8, 9, 11, 12, 12, 10, 9, 9, 9],
    strikesPerSighting: 0.2, damageProbability: 0, peakHours: [8, 10], maxCount: 25,
    activities: ['feeding', 'flying'], habitats: [NORTH_GRASS, SOUTH_GRASS], controlAction: 'vehicle',
  },
  {
    species: 'Red-tailed hawk', sightingsPerMonth: [7, 7, 9, 9, 7, 7, 9, 11, 12, 12, 9, 7],
    strikesPerSighting: 0.06, damageProbability: 0.25, peakHours: [11, 14], maxCount: 2,
    activities: ['perching', 'flying'], habitats: [EAST_INFIELD, EAST_FENCE], controlAction: 'pyrotechnics',
  },
  {
    species: 'Mourning dove', sightingsPerMonth: [0, 0, 2, 5, 9, 13, 18, 20, 13, 4, 1, 0],
    strikesPerSighting: 0.3, damageProbability: 0.02, peakHours: [7, 18], maxCount: 15,
    activities: ['feeding', 'perching'], habitats: [SOUTH_GRASS, EAST_FENCE], controlAction: 'vehicle',
  },
  {
    species: 'European starling', sightingsPerMonth: [5, 4, 4, 3, 3, 5, 7, 8, 10, 11, 8, 6],
    strikesPerSighting: 0.06, damageProbability: 0, peakHours: [8, 17], maxCount: 200,
    activities: ['flying', 'feeding'], habitats: [EAST_INFIELD], controlAction: 'distress_calls',
  },
  {
    species: 'Killdeer', sightingsPerMonth: [0, 0, 3, 7, 9, 9, 9, 8, 5, 2, 0, 0],
    strikesPerSighting: 0.2, damageProbability: 0, peakHours: [6, 19], maxCount: 5,
    activities: ['feeding', 'nesting'], habitats: [POND, SOUTH_GRASS], controlAction: 'vehicle',
  },
  {
    species: 'Cliff swallow', sightingsPerMonth: [0, 0, 0, 2, 8, 11, 12, 9, 2, 0, 0, 0],
    strikesPerSighting: 0.3, damageProbability: 0, peakHours: [9, 18], maxCount: 40,
    activities: ['flying'], habitats: [POND], controlAction: null,
  },
  {
    species: 'Mallard', sightingsPerMonth: [2, 3, 6, 6, 4, 2, 1, 1, 3, 5, 5, 3],
    strikesPerSighting: 0.05, damageProbability: 0.3, peakHours: [6, 19], maxCount: 12,
    activities: ['loafing'], habitats: [POND], controlAction: 'propane_cannon',
  },
  {
    species: 'Coyote', sightingsPerMonth: [4, 4, 3, 2, 2, 1, 1, 2, 3, 3, 4, 4],
    strikesPerSighting: 0.01, damageProbability: 0, peakHours: [4, 22], maxCount: 2,
    activities: ['crossing'], habitats: [EAST_FENCE], controlAction: 'vehicle',
  },
  {
    species: 'Great horned owl', sightingsPerMonth: [2, 2, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2],
    strikesPerSighting: 0.12, damageProbability: 0.1, peakHours: [2, 21], maxCount: 1,
    activities: ['perching'], habitats: [EAST_FENCE, NORTH_GRASS], controlAction: 'laser',
  },
];
