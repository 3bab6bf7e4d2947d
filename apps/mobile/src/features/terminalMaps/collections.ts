import type { Collection } from '../../sync/collection.ts';

export const TERMINAL_MAP_COLLECTIONS: Collection[] = [];
