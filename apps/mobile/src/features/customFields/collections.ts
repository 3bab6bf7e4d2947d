import type { Collection } from '../../sync/collection.ts';
import { customFieldSetCollection } from './queries.ts';

export const CUSTOM_FIELD_COLLECTIONS: Collection[] = [customFieldSetCollection];
