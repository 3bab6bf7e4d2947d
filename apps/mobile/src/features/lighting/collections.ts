import type { Collection } from '../../sync/collection.ts';

export const LIGHTING_COLLECTIONS: Collection[] = [];
