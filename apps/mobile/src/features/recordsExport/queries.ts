import { formatExportPeriod } from '@airfield/domain/recordsExport/rules';
import type { RecordsExport } from '@airfield/domain/recordsExport/schemas';
import { ALL_RECORDS, type Collection } from '../../sync/collection.ts';

export const recordsExportCollection: Collection<RecordsExport> = {
  entity: 'records_export',
  permission: 'records:manage',
  activeSet: ALL_RECORDS,
  getTitle: formatExportPeriod,
};
