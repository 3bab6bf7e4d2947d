import type { Collection } from '../../sync/collection.ts';
import { notamCollection } from './queries.ts';

export const NOTAM_COLLECTIONS: Collection[] = [notamCollection];
