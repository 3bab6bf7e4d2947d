import type { Collection } from '../../sync/collection.ts';
import { reviewPolicyCollection } from './queries.ts';

export const REVIEW_POLICY_COLLECTIONS: Collection[] = [reviewPolicyCollection];
