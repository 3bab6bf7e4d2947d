import type { Collection } from '../../sync/collection.ts';

export const FOD_COLLECTIONS: Collection[] = [];
