import type { Collection } from '../../sync/collection.ts';

export const RECORDS_EXPORT_COLLECTIONS: Collection[] = [];
