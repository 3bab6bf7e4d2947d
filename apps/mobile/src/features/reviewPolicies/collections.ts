import type { Collection } from '../../sync/collection.ts';

export const REVIEW_POLICY_COLLECTIONS: Collection[] = [];
