import type { Collection } from '../../sync/collection.ts';

export const NOTAM_COLLECTIONS: Collection[] = [];
