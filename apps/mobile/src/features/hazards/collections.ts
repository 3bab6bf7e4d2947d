import type { Collection } from '../../sync/collection.ts';

export const HAZARD_COLLECTIONS: Collection[] = [];
