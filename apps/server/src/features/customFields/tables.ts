import type { CustomFieldSet } from '@airfield/domain/customFields/schemas';
import type { RecordTable } from '../../database/columns.ts';

export interface CustomFieldTables {
  customFieldSets: RecordTable<CustomFieldSet, 'removedFields'>;
}
