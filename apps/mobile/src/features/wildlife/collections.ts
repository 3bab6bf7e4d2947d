import type { Collection } from '../../sync/collection.ts';
import { handoverNoteCollection } from './handover/queries.ts';
import { wildlifeEventCollection } from './queries.ts';

export const WILDLIFE_COLLECTIONS: Collection[] = [wildlifeEventCollection, handoverNoteCollection];
