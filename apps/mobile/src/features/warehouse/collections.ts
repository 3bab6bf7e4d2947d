import type { Collection } from '../../sync/collection.ts';

export const WAREHOUSE_COLLECTIONS: Collection[] = [];
