import type { Collection } from '../../sync/collection.ts';
import { lightingSystemCollection } from './queries.ts';

export const LIGHTING_COLLECTIONS: Collection[] = [lightingSystemCollection];
