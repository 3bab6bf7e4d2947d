import type { Collection } from '../../sync/collection.ts';

export const SPECIES_COLLECTIONS: Collection[] = [];
