import type { Collection } from '../../sync/collection.ts';

export const MAINTENANCE_COLLECTIONS: Collection[] = [];
