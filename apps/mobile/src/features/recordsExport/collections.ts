import type { Collection } from '../../sync/collection.ts';
import { recordsExportCollection } from './queries.ts';

export const RECORDS_EXPORT_COLLECTIONS: Collection[] = [recordsExportCollection];
