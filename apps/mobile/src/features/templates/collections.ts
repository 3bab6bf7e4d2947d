import type { Collection } from '../../sync/collection.ts';
import { templateCollection } from './queries.ts';

export const TEMPLATE_COLLECTIONS: Collection[] = [templateCollection];
