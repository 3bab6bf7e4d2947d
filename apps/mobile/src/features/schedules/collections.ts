import type { Collection } from '../../sync/collection.ts';

export const SCHEDULE_COLLECTIONS: Collection[] = [];
