import type { Collection } from '../../sync/collection.ts';
import { hazardCollection } from './queries.ts';

export const HAZARD_COLLECTIONS: Collection[] = [hazardCollection];
