import type { Collection } from '../../sync/collection.ts';

export const TEMPLATE_COLLECTIONS: Collection[] = [];
