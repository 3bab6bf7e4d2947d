import type { Collection } from '../../sync/collection.ts';

export const WILDLIFE_COLLECTIONS: Collection[] = [];
