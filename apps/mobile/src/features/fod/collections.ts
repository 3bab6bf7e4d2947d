import type { Collection } from '../../sync/collection.ts';
import { fodCollection } from './queries.ts';

export const FOD_COLLECTIONS: Collection[] = [fodCollection];
