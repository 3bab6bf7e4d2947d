import type { Collection } from '../../sync/collection.ts';

export const DIRECTORY_COLLECTIONS: Collection[] = [];
