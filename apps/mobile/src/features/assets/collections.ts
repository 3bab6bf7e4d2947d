import type { Collection } from '../../sync/collection.ts';

export const ASSET_COLLECTIONS: Collection[] = [];
