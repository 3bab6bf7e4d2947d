import type { Collection } from '../../sync/collection.ts';
import { contactCollection, leaseCollection, propertyCollection } from './queries.ts';

export const DIRECTORY_COLLECTIONS: Collection[] = [contactCollection, propertyCollection, leaseCollection];
