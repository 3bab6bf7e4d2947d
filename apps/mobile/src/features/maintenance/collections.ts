import type { Collection } from '../../sync/collection.ts';
import { meterCollection, pmScheduleCollection } from './queries.ts';

export const MAINTENANCE_COLLECTIONS: Collection[] = [pmScheduleCollection, meterCollection];
