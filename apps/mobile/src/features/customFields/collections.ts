import type { Collection } from '../../sync/collection.ts';

export const CUSTOM_FIELD_COLLECTIONS: Collection[] = [];
