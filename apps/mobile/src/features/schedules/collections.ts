import type { Collection } from '../../sync/collection.ts';
import { scheduleCollection } from './queries.ts';

export const SCHEDULE_COLLECTIONS: Collection[] = [scheduleCollection];
