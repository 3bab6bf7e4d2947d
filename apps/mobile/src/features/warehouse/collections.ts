import type { Collection } from '../../sync/collection.ts';
import { binCollection, partCollection } from './queries.ts';

export const WAREHOUSE_COLLECTIONS: Collection[] = [partCollection, binCollection];
