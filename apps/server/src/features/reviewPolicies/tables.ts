import type { ReviewPolicy } from '@airfield/domain/reviewPolicies/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface ReviewPolicyTables {
  reviewPolicies: RecordTable<ReviewPolicy>;
}
