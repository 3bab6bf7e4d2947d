import type { Collection } from '../../sync/collection.ts';
import { speciesCollection } from './queries.ts';

export const SPECIES_COLLECTIONS: Collection[] = [speciesCollection];
